import { useEffect } from "react";
import { backoffMs } from "../api/backoff";
import { PushGateway } from "../api/pushGateway";
import { useIsOnline } from "../device/connection";
import { navigationRef } from "../navigation/navigationRef";
import { useToday } from "./clock";
import { useLocale } from "./locale";
import { useProfile } from "./profile";
import { reportPushFailure, usePushStatus } from "./push";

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

    const attempt = async (failures) => {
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
      if (hasFailed) timer = setTimeout(attempt, backoffMs(failures), failures + 1);
    };
    attempt(0);

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [pushConsent, permission, pseudonym, language, title, time, today, isOnline]);

  return null;
};

export default PushSync;
