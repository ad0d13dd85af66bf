import { useIsFocused } from "@react-navigation/native";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";

/** Plays a video with the platform's controls, and draws its captions below. Only this file knows expo-video. */
const VideoPlayer = ({ video: { url, title, captions }, onError }) => {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(url, (created) => {
    created.timeUpdateEventInterval = 0.25;
  });
  const { currentTime } = useEvent(player, "timeUpdate", { currentTime: 0 });
  const caption = captions.find(({ fromSec, toSec }) => fromSec <= currentTime && currentTime < toSec);

  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError());
  useEffect(() => (isFocused ? player.play() : player.pause()), [player, isFocused]);

  return (
    <View style={styles.player} testID="video">
      <VideoView player={player} accessibilityLabel={title} playsInline style={styles.picture} />
      {captions.length > 0 && (
        <View style={styles.caption}>
          <AppText centred testID="video-caption">
            {caption?.text}
          </AppText>
        </View>
      )}
    </View>
  );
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
