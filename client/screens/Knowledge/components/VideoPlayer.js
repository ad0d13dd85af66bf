import { useIsFocused } from "@react-navigation/native";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Notice } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import { useIsOnline } from "../../../state/queries";
import VideoPicture from "./VideoPicture";

const CAPTION_INTERVAL_SEC = 0.25;
const PATIENCE_MS = 10_000;

/** True after an error, and while the player waits too long for a server that does not answer. */
const useHasFailed = (player) => {
  const change = useEvent(player, "statusChange", { status: player.status });
  const [overdue, setOverdue] = useState(null);
  useEffect(() => {
    if (change.status !== "loading") return;
    const timer = setTimeout(setOverdue, PATIENCE_MS, change);
    return () => clearTimeout(timer);
  }, [change]);
  return change.status === "error" || overdue === change;
};

const Attempt = ({ video: { url, title, captions }, fromSec, onRetry }) => {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const player = useVideoPlayer(url, (created) => {
    created.timeUpdateEventInterval = CAPTION_INTERVAL_SEC;
  });
  const hasFailed = useHasFailed(player);
  const { currentTime } = useEvent(player, "timeUpdate", { currentTime: 0 });
  const seconds = currentTime || fromSec;
  const caption = captions.find((each) => each.fromSec <= seconds && seconds < each.toSec)?.text;

  const isToResume = useRef(fromSec > 0);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status !== "readyToPlay" || !isToResume.current) return;
    isToResume.current = false;
    player.seekBy(fromSec);
  });

  const wasOffline = useRef(false);
  const onReconnect = useEffectEvent(() => hasFailed && onRetry(seconds));
  useEffect(() => {
    if (isOnline && wasOffline.current) onReconnect();
    wasOffline.current = !isOnline;
  }, [isOnline]);

  return (
    <>
      <View style={styles.player} testID="video">
        <VideoPicture
          {...{ player, title, captions, caption, hasFailed }}
          shouldPlay={isFocused}
          style={styles.picture}
        />
        {captions.length > 0 && !hasFailed && (
          <View style={styles.caption}>
            <AppText centred testID="video-caption">
              {caption}
            </AppText>
          </View>
        )}
      </View>
      {hasFailed && (
        <Notice
          isError
          icon="wifi-off"
          action={
            <Button
              kind="secondary"
              label={t.common.retry}
              onPress={() => onRetry(seconds)}
              testID="retry-video"
            />
          }
          testID="video-offline"
        >
          {t.common.noConnection}. {t.knowledge.videoOffline}
        </Notice>
      )}
      {!hasFailed && !isOnline && (
        <Notice icon="wifi-off" testID="video-offline">
          {t.common.noConnection}
        </Notice>
      )}
    </>
  );
};

/** Plays what it has, also without a network. After a failure, a new attempt goes on where the last one stopped. */
const VideoPlayer = ({ video }) => {
  const [{ number, fromSec }, setAttempt] = useState({ number: 1, fromSec: 0 });
  const retry = (seconds) => setAttempt({ number: number + 1, fromSec: seconds });
  return <Attempt key={number} video={video} fromSec={fromSec} onRetry={retry} />;
};

const styles = StyleSheet.create({
  player: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  picture: { width: "100%", aspectRatio: 16 / 9, backgroundColor: colors.card },
  // Room for the usual caption, so that the page does not jump from one to the next.
  caption: { minHeight: 144, justifyContent: "center", padding: space.md },
});

export default VideoPlayer;
