import { useEffect, useRef } from "react";
import { useIsOnline } from "../device/connection";
import { useToday } from "./clock";
import { useContent } from "./content";
import { useLocale } from "./locale";
import { useProfile } from "./profile";

/** Refreshes the cache behind the screens: at start, each new day, and when language or connection change. */
const ContentRefresh = () => {
  const { programmeCode } = useProfile().profile;
  const { loadContent } = useContent();
  const { language } = useLocale();
  const today = useToday();
  const isOnline = useIsOnline();
  const latest = useRef(loadContent);

  useEffect(() => {
    latest.current = loadContent;
  });

  useEffect(() => {
    // The cache stays in use when this fails.
    if (isOnline) latest.current(programmeCode, language).catch(() => {});
  }, [programmeCode, language, today, isOnline]);

  return null;
};

export default ContentRefresh;
