import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Deferred, ToastHost } from "../components";
import { forgetInvitation } from "../device/invitation";
import { keepAvailableOffline } from "../device/offline";
import { discardPrint } from "../device/print";
import useQuickLog from "../hooks/useQuickLog";
import { useChatConnection } from "../state/chat";
import { useChatConsentSync } from "../state/chatConsent";
import { useContentRefresh } from "../state/content";
import { useDeletionFollowUp } from "../state/deleteAll";
import { useOpenLogSheet } from "../state/draft";
import { useDrinks } from "../state/drinks";
import { useFeedbackDelivery } from "../state/feedback";
import { useProfile } from "../state/profile";
import { useNotificationPlanner, useNotificationTaps } from "../state/push";
import { warmUpLogSheet } from "./warmUp";

// A component of its own, since it follows the log and would otherwise draw its neighbours again at every entry.
const Notifications = () => {
  const navigation = useNavigation();
  useNotificationPlanner();
  useNotificationTaps({
    onTip: () => navigation.navigate("DailyQuiz"),
    onReminder: useOpenLogSheet(),
    onDrankIt: useQuickLog(),
  });
  return null;
};

const ParticipantWork = () => {
  const drinks = useDrinks();
  useEffect(() => warmUpLogSheet(drinks), [drinks]);
  useEffect(keepAvailableOffline, []);
  useEffect(forgetInvitation, []);
  useEffect(discardPrint, []);
  useContentRefresh();
  useChatConsentSync();
  useChatConnection();
  useFeedbackDelivery();
  return <Notifications />;
};

/** What belongs to no screen. It mounts after the first frame, and its work waits for Home's lower cards. */
const Background = () => {
  useDeletionFollowUp();
  return (
    <>
      {useProfile() && <Deferred>{() => <ParticipantWork />}</Deferred>}
      <ToastHost />
    </>
  );
};

export default Background;
