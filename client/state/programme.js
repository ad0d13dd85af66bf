import { codeOfInvitation } from "@drinking-habit/core/services/invitation";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { fetchLegal } from "../api/content";
import { onOpenedAt } from "../device/invitation";
import { saveContentSection } from "../storage/content";
import { contentQuery, loadContent, useContent } from "./content";
import { useLocale } from "./locale";
import { updateProfile, useProfile } from "./profile";
import { commit, queryClient, syncQuery } from "./queries";

const loadProgramme = async (code, language, signal) => {
  await loadContent(code, language, signal);
  const { programme, sponsor } = await queryClient.fetchQuery(contentQuery);
  return { programme, sponsor };
};

/**
 * The code to join with, which an invitation fills in, as { code, setCode, wasInvited, invitation }. `invitation`
 * is the query for its { programme, sponsor }, and has neither data nor error once the code is edited.
 */
export const useJoinCode = () => {
  const { language } = useLocale();
  const [{ code, invitedCode }, setCodes] = useState({ code: "", invitedCode: null });

  useEffect(
    () =>
      onOpenedAt((url) => {
        const found = codeOfInvitation(url);
        if (found) setCodes({ code: found, invitedCode: found });
      }),
    [],
  );

  const asked = code === invitedCode ? code : null;
  const invitation = useQuery({
    ...syncQuery(["invitation", asked, language], (signal) => loadProgramme(asked, language, signal)),
    enabled: asked !== null,
    retry: false,
  });
  const setCode = (typed) => setCodes({ code: typed, invitedCode });
  return { code, setCode, wasInvited: invitedCode !== null, invitation };
};

/** Moves to another programme, and resolves with its sponsor. A failure leaves the old one in place. */
export const changeProgramme = async (code, language) => {
  const { programme, sponsor } = await loadProgramme(code, language);
  await updateProfile({ programmeCode: programme.code });
  return sponsor;
};

/** The cached legal texts or null, with the query that fetches them. After joining they come with the content. */
export const useLegal = () => {
  const { language } = useLocale();
  const { legal } = useContent();
  const fetching = useQuery({
    ...syncQuery(["legal", language], async () => {
      const json = JSON.stringify(await fetchLegal(language));
      await commit(["content"], (db) => saveContentSection(db, "legal", json));
    }),
    enabled: useProfile() === null || legal === null,
    retry: false,
  });
  return { legal, fetching };
};
