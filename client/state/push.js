import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { PushGateway } from "../api/pushGateway";
import { askNotificationPermission, readNotificationPermission } from "../device/notifications";
import { useToday } from "./clock";
import { useLocale } from "./locale";
import { useProfile } from "./profile";
import { invalidate, syncQuery } from "./queries";

/** "granted", "denied" or "unsupported"; undefined until known. Follows changes made in the system settings. */
export const useNotificationPermission = () =>
  useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => readNotificationPermission().catch(() => "denied"),
    refetchOnWindowFocus: "always",
  }).data;

/** The mutation that puts the system's question. It takes the channel's name. */
export const usePermissionRequest = () =>
  useMutation({
    mutationFn: (channelName) => askNotificationPermission(channelName),
    onSettled: () => invalidate("notificationPermission"),
  });

/** Keeps the daily push in line with consent and permission, and tops it up at each start and each new day. */
export const usePushSync = () => {
  const { pushConsent, pushTime: time, pseudonym } = useProfile();
  const permission = useNotificationPermission();
  const { t, language } = useLocale();
  const choice = pushConsent &&
    permission === "granted" && { pseudonym, language, title: t.push.title, time };
  return useQuery({
    ...syncQuery(["pushSync", choice, useToday()], (signal) =>
      choice ? PushGateway.register({ ...choice, signal }) : PushGateway.unregister({ signal }),
    ),
    enabled: permission !== undefined,
  });
};

/** Calls the memoised `handler` when a notification is tapped. */
export const useNotificationTaps = (handler) => useEffect(() => PushGateway.onOpen(handler), [handler]);
