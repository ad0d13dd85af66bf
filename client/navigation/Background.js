import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import ToastHost from "../components/status/ToastHost";
import { keepAvailableOffline } from "../device/offline";
import ChatService from "../state/chat/ChatService";
import { useContentRefresh } from "../state/content";
import { useDeletionFollowUp } from "../state/deleteAll";
import FeedbackDelivery from "../state/FeedbackDelivery";
import { useProfile } from "../state/profile";
import { useNotificationTaps, usePushSync } from "../state/push";

const ParticipantWork = () => {
  const navigation = useNavigation();
  useEffect(keepAvailableOffline, []);
  useContentRefresh();
  usePushSync();
  useNotificationTaps(useCallback(() => navigation.navigate("DailyQuiz"), [navigation]));
  return (
    <>
      <ChatService />
      <FeedbackDelivery />
    </>
  );
};

/** What belongs to no screen. It mounts once the first screen has been drawn. */
const Background = () => {
  useDeletionFollowUp();
  return (
    <>
      {useProfile() && <ParticipantWork />}
      <ToastHost />
    </>
  );
};

export default Background;
