import { volumesOf } from "@drinking-habit/core/drinks/quality";
import { streakOf } from "@drinking-habit/core/log/streak";
import { isMet, targetOn } from "@drinking-habit/core/log/targets";
import { useLog } from "./log";
import { useProfile } from "./profile";

/** Today's volumes and score, its target, and the streak (null while it loads). */
export const useTodayFigures = () => {
  const { day, entries, toYesterday } = useLog();
  const { targets } = useProfile();
  const volumes = volumesOf(entries);
  const met = isMet(targets, day, volumes.total);
  return {
    volumes,
    met,
    hasAlcohol: entries.some(({ alcoholPct }) => alcoholPct > 0),
    targetMl: targetOn(targets, day),
    streak: toYesterday === null ? null : streakOf(toYesterday, met),
  };
};
