import { useEffect } from "react";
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
