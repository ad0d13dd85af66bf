import { useEffect } from "react";
import { PushGateway } from "../api/pushGateway";
import { useIsOnline } from "../device/connection";
import { navigationRef } from "../navigation/navigationRef";
import { useToday } from "./clock";
import { useLocale } from "./locale";
import { useProfile } from "./profile";
import { reportPushFailure, usePushStatus } from "./push";

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

const openDailyQuiz = () => navigationRef.navigate("DailyQuiz");

/** Keeps the daily push in line with consent and permission, and tops it up at each start and each new day. */
const PushSync = () => {
  const { pushConsent, pushTime: time, pseudonym } = useProfile().profile;
  const { permission } = usePushStatus();
  const { t, language } = useLocale();
  const today = useToday();
  const isOnline = useIsOnline();
  const { title } = t.push;

  useEffect(() => PushGateway.onOpen(openDailyQuiz), []);

  useEffect(() => {
    if (permission === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    let timer;

    const attempt = async (retryMs) => {
      let hasFailed = false;
      try {
        if (pushConsent && permission === "granted") {
          await PushGateway.register({ pseudonym, language, title, time, signal });
        } else await PushGateway.unregister({ signal });
      } catch {
        hasFailed = true;
      }
      if (signal.aborted) return;
      reportPushFailure(hasFailed);
      if (hasFailed) timer = setTimeout(attempt, retryMs, Math.min(retryMs * 2, LONGEST_RETRY_MS));
    };
    attempt(FIRST_RETRY_MS);

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [pushConsent, permission, pseudonym, language, title, time, today, isOnline]);

  return null;
};

export default PushSync;
