import { dayOf } from "@drinking-habit/core/days";
import { Fragment, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText, Button } from "../../../components";
import { space } from "../../../constants/theme";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import MessageBubble from "./MessageBubble";

const PAGE = 50;
const NEAR_END = 120;

const dayOfMessage = (message) => message && dayOf(new Date(message.sentAt));

/**
 * A thread as `viewer` ("participant" or "expert") sees it, between `header` and `children`. It follows new
 * messages only while the reader is near the end, or has just written one. `names` holds each sender's name.
 */
const MessageList = ({ messages, viewer, names, header, children, ...actions }) => {
  const { t, format } = useLocale();
  const today = useToday();
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, messages.length - PAGE));
  const scroller = useRef(null);
  const place = useRef({ offset: 0, height: 0, keptFromEnd: null, isNearEnd: true, lastId: null });
  const shown = messages.slice(hiddenCount);

  const notePlace = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
    // Content that grows moves the end away too, and that is not the reader leaving it.
    if (isNearEnd || contentOffset.y < place.current.offset) place.current.isNearEnd = isNearEnd;
    place.current.offset = contentOffset.y;
  };

  const follow = () => {
    const last = messages.at(-1);
    if (!last) return;
    if (last.id !== place.current.lastId && last.status !== "sent") place.current.isNearEnd = true;
    place.current.lastId = last.id;
    if (place.current.isNearEnd) scroller.current?.scrollToEnd({ animated: false });
  };

  // Earlier messages appear above the reader, who keeps their distance from the end.
  const showEarlier = () => {
    place.current.keptFromEnd = place.current.height - place.current.offset;
    setHiddenCount(Math.max(0, hiddenCount - PAGE));
  };

  const keepPlace = (width, height) => {
    const { keptFromEnd } = place.current;
    Object.assign(place.current, { height, keptFromEnd: null });
    if (keptFromEnd === null) follow();
    else scroller.current?.scrollTo({ y: height - keptFromEnd, animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={notePlace}
      onLayout={follow}
      onContentSizeChange={keepPlace}
      contentContainerStyle={styles.content}
    >
      {header}
      {hiddenCount > 0 && (
        <Button kind="quiet" label={t.chat.earlier} onPress={showEarlier} testID="earlier-messages" />
      )}
      <View role="log" aria-label={t.chat.messages} style={styles.messages}>
        {shown.map((message, index) => {
          const day = dayOfMessage(message);
          return (
            <Fragment key={message.id}>
              {day !== dayOfMessage(shown[index - 1]) && (
                <AppText variant="caption" tone="muted" centred>
                  {day === today ? t.common.today : format.fullDate(day)}
                </AppText>
              )}
              <MessageBubble
                message={message}
                isOwn={message.sender === viewer}
                author={names[message.sender]}
                {...actions}
              />
            </Fragment>
          );
        })}
      </View>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  messages: { flexGrow: 1, justifyContent: "flex-end", gap: space.md },
});

export default MessageList;
