import { NOTIFICATIONS_MAX, planNotifications } from "@drinking-habit/core/coach/notificationPlan";
import { createQueue } from "@drinking-habit/core/queue";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { PushGateway } from "../api/pushGateway";
import { afterNextFrame } from "../device/frames";
import {
  askNotificationPermission,
  readNotificationPermission,
  setNotifications,
} from "../device/notifications";
import { readSetting, saveSetting } from "../device/settings";
import { useToday } from "./clock";
import { useLocale } from "./locale";
import { useConditions, useLatestEntries, useMoments, useMyDays, useWantsReminders } from "./plan";
import { useProfile, useTargets } from "./profile";
import { invalidate, syncQuery } from "./queries";

// `schedule` is the server's last answer, `booked` the tips' last plan, `mayBeRegistered` calls for an
// unregistration, and `answered` names the latest reminders whose button was pressed.
const NO_RECORD = { schedule: [], booked: [], mayBeRegistered: false, answered: [] };

const inTurn = createQueue();

/** Runs `task(record, save)` after all earlier tasks, unless `signal` is aborted by then. */
const withRecord = (task, signal) =>
  inTurn(async () => {
    const record = { ...NO_RECORD, ...JSON.parse(await readSetting("push")) };
    if (signal?.aborted) return undefined;
    return task(record, (changes) => saveSetting("push", JSON.stringify({ ...record, ...changes })));
  });

/** "granted", "denied" or "unsupported"; undefined until known. Follows changes made in the system settings. */
export const useNotificationPermission = () =>
  useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => readNotificationPermission().catch(() => "denied"),
    refetchOnWindowFocus: "always",
  }).data;

/** The mutation that puts the system's question, for a "tip" or a "reminder". */
export const usePermissionRequest = (kind) => {
  const { t } = useLocale();
  return useMutation({
    mutationFn: () => askNotificationPermission(kind, t.push.labels),
    onSettled: () => invalidate("notificationPermission"),
  });
};

const syncRegistration = async (choice, signal) => {
  const remember = (changes) => withRecord((_, save) => save(changes), signal);
  if (choice) {
    await remember({ mayBeRegistered: true });
    await remember({ schedule: await PushGateway.register({ ...choice, signal }) });
  } else if (await withRecord(({ mayBeRegistered }) => mayBeRegistered)) {
    await PushGateway.unregister({ signal });
    await remember({ mayBeRegistered: false, schedule: [] });
  }
};

/** Keeps the server in line with consent and permission, and tops up the tips at each start and each new day. */
export const usePushSync = () => {
  const { pushConsent, pseudonym } = useProfile();
  const permission = useNotificationPermission();
  const { language } = useLocale();
  const choice = pushConsent && permission === "granted" && { pseudonym, language };
  return useQuery({
    ...syncQuery(["pushSync", choice, useToday()], (signal) => syncRegistration(choice, signal)),
    enabled: permission !== undefined,
  });
};

/** What the planner needs for reminders. Null while they are off, so that logging then replans nothing. */
const useReminders = (isAllowed) => {
  const moments = useMoments();
  const myDays = useMyDays();
  const targets = useTargets();
  const entries = useLatestEntries();
  const { hasFluidLimit } = useConditions();
  const isOn = useWantsReminders() && isAllowed && !hasFluidLimit;
  return useMemo(
    () => (isOn ? { moments, myDays, targets, entries } : null),
    [isOn, moments, myDays, targets, entries],
  );
};

const inWords = ({ tip, moment, ...notification }, { t, format }) =>
  moment
    ? {
        ...notification,
        title: moment.cue,
        body: `${format.ml(moment.amountMl)} ${moment.name}`,
        momentId: moment.id,
      }
    : { ...notification, title: t.push.labels.tip, body: tip };

/**
 * Keeps the device's tips and reminders in line with the switches, the plan and the log. It waits for the frame to be
 * drawn. A start schedules all anew, as Android drops a stopped app's alarms; after that only what has changed.
 */
export const useNotificationPlanner = () => {
  const { t, format } = useLocale();
  const { pushConsent, pushTime } = useProfile();
  const permission = useNotificationPermission();
  const reminders = useReminders(permission === "granted");
  const tipTime = pushConsent && permission === "granted" ? pushTime : null;
  const tipsFetchedAt = usePushSync().dataUpdatedAt;
  const today = useToday();
  const onDevice = useRef(null);

  useEffect(() => {
    if (permission === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;

    const replan = async ({ schedule, booked }, save) => {
      const tips = tipTime && { schedule, time: tipTime };
      const plan = planNotifications({ tips, reminders, booked, now: new Date() });
      const wanted = plan.notifications.map((notification) => inWords(notification, { t, format }));
      const texts = wanted.map((notification) => JSON.stringify(notification));
      if (texts.join() === onDevice.current?.join()) return;
      if (tips || booked.length > 0) await save({ booked: plan.booked });
      if (signal.aborted) return;
      const changed = wanted.filter((_, index) => !onDevice.current?.includes(texts[index]));
      // Should the device refuse, the next change starts from scratch.
      onDevice.current = null;
      await setNotifications({ wanted, changed, labels: t.push.labels });
      onDevice.current = texts;
    };
    const cancel = afterNextFrame(() => withRecord(replan, signal).catch(() => {}));

    return () => {
      cancel();
      controller.abort();
    };
  }, [permission, tipTime, tipsFetchedAt, reminders, today, t, format]);
};

// Android hands over the tap that started the app again when it restores the app.
const isFirstAnswer = (id) =>
  withRecord(async ({ answered }, save) => {
    if (answered.includes(id)) return false;
    // On a full disk the entry's own failure is the one to show.
    await save({ answered: [...answered, id].slice(-NOTIFICATIONS_MAX) }).catch(() => {});
    return true;
  });

/** Passes on taps. `onReminder` and, once for each reminder, `onDrankIt` get the moment's { drink, amountMl }. */
export const useNotificationTaps = ({ onTip, onReminder, onDrankIt }) => {
  const moments = useMoments();
  const onOpen = useEffectEvent(async ({ id, momentId, drankIt }) => {
    if (!momentId) return onTip();
    const moment = moments.find((version) => version.id === momentId && version.lastDay === null);
    if (!moment) return;
    const { drink, amountMl } = moment;
    if (!drankIt) onReminder({ drink, amountMl });
    else if (await isFirstAnswer(id)) onDrankIt({ drink, amountMl });
  });
  useEffect(() => PushGateway.onOpen((tap) => onOpen(tap)), []);
};
