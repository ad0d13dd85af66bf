import { useEffect } from "react";
import { cancelDailyNotifications } from "../device/notifications";
import { keepAvailableOffline } from "../device/offline";
import ChatService from "./chat/ChatService";
import ContentRefresh from "./ContentRefresh";
import FinishDeletion from "./FinishDeletion";
import FeedbackDelivery from "./FeedbackDelivery";
import { useProfile } from "./profile";
import PushSync from "./PushSync";

/** The work that needs no screen. It mounts once the first screen has been drawn. */
const Background = () => {
  const hasJoined = useProfile().profile !== null;

  useEffect(() => {
    if (hasJoined) keepAvailableOffline();
    // A transfer from an old Android phone brings its scheduled notifications along, but not its consent.
    else cancelDailyNotifications().catch(() => {});
  }, [hasJoined]);

  return (
    <>
      <FinishDeletion />
      {hasJoined && (
        <>
          <ContentRefresh />
          <PushSync />
          <ChatService />
          <FeedbackDelivery />
        </>
      )}
    </>
  );
};

export default Background;
