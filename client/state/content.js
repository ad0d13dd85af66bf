import { SECTION_SHAPES } from "@drinking-habit/core/contentShape";
import { useQuery } from "@tanstack/react-query";
import { fetchContent } from "../api/content";
import { readContentCache, replaceContentCache } from "../storage/content";
import { useToday } from "./clock";
import { useLocale } from "./locale";
import { useProfile } from "./profile";
import { commit, queryClient, storedQuery, syncQuery, useSharedQueries } from "./queries";

const SHAPES = { ...SECTION_SHAPES, etag: (etag) => typeof etag === "string" };
const SECTIONS = Object.keys(SHAPES);
const NO_ITEMS = [];

/** Undefined for a section that is missing or damaged. */
const parseSection = (section, json) => {
  try {
    const value = JSON.parse(json);
    return SHAPES[section](value) ? value : undefined;
  } catch {
    return undefined;
  }
};

/** The cache's sections, each parsed on first use. One that is not there is an empty list, or null. */
const contentOf = (cache) => {
  const parsed = new Map();
  const read = (section) => {
    if (!parsed.has(section)) parsed.set(section, parseSection(section, cache[section]));
    return parsed.get(section);
  };
  const content = { isWhole: () => SECTIONS.every((section) => read(section) !== undefined) };
  for (const section of SECTIONS) {
    const get = () => read(section) ?? (SHAPES[section](NO_ITEMS) ? NO_ITEMS : null);
    Object.defineProperty(content, section, { get });
  }
  return content;
};

export const contentQuery = {
  ...storedQuery(["content"], async (db) => contentOf(await readContentCache(db, SECTIONS))),
  structuralSharing: false,
};

/** @returns {import("@drinking-habit/core/shapes").Content} */
export const useContent = () => useSharedQueries().content;

/** Fetches and caches a programme's content. A failure rejects and leaves the cache alone. */
export const loadContent = async (code, language, signal) => {
  const cached = await queryClient.ensureQueryData(contentQuery);
  // With its ETag, a damaged cache would be confirmed as current and never mended.
  const fresh = await fetchContent({ code, language, etag: cached.isWhole() ? cached.etag : null });
  if (!fresh || signal?.aborted) return;
  const cache = SECTIONS.map((section) => [section, JSON.stringify(fresh[section] ?? null)]);
  await commit(["content"], (db) => replaceContentCache(db, Object.fromEntries(cache)));
};

const useIsOtherLanguage = () => {
  const cached = useContent().language;
  return useLocale().language !== cached && cached !== null;
};

/**
 * Refreshes the cache behind the screens: at start, each new day, and when language or connection change. Only a
 * missing language is worth asking for until the server answers.
 */
export const useContentRefresh = () => {
  const { programmeCode } = useProfile();
  const { language } = useLocale();
  const isOtherLanguage = useIsOtherLanguage();
  const key = ["contentRefresh", programmeCode, language, useToday()];
  return useQuery({
    ...syncQuery(key, (signal) => loadContent(programmeCode, language, signal)),
    retry: (_, { status }) => isOtherLanguage && status !== 404,
    refetchOnReconnect: "always",
  });
};

/** Whether the content in the chosen language was asked for and has not come. */
export const useIsLanguageAwaited = () => {
  const { failureCount } = useContentRefresh();
  return useIsOtherLanguage() && failureCount > 0;
};
