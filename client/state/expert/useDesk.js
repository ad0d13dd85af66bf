import { useEffect, useMemo, useReducer } from "react";
import { createChatSocket } from "../../api/chatSocket";
import { useIsOnline } from "../../device/connection";
import { newMessage } from "../chat/thread";
import { deskReducer, SIGNED_OUT } from "./desk";

/** The expert's desk and its actions. Neither the code nor a thread is stored, so both end with the caller. */
const useDesk = () => {
  const [desk, dispatch] = useReducer(deskReducer, SIGNED_OUT);
  const { code, isSignedIn, isLost, selectedId } = desk;
  const isOnline = useIsOnline();
  const socket = useMemo(
    () => createChatSocket({ authorise: async () => ({ code }), onEvent: dispatch }),
    [code],
  );

  useEffect(() => {
    if (code === null) return;
    if (!isOnline) return dispatch({ type: "lost", error: "unreachable" });
    socket.connect();
    return socket.disconnect;
  }, [socket, code, isOnline]);

  useEffect(() => {
    if (isSignedIn && !isLost && selectedId !== null) socket.requestHistory(selectedId);
  }, [socket, isSignedIn, isLost, selectedId]);

  const deliver = (message) => {
    dispatch({ type: "sending", message });
    socket.send(message);
  };

  return {
    ...desk,
    selected: desk.threads.find(({ threadId }) => threadId === selectedId),
    signIn: (typed) => dispatch({ type: "signIn", code: typed }),
    signOut: () => dispatch({ type: "signOut" }),
    select: (threadId) => dispatch({ type: "select", threadId }),
    setDraft: (draft) => dispatch({ type: "type", threadId: selectedId, draft }),
    send: (body) => deliver(newMessage(selectedId, "expert", body)),
    retry: (message) => deliver({ ...message, status: "sending" }),
    discard: (message) => dispatch({ type: "discard", message }),
  };
};

export default useDesk;
