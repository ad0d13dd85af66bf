import { useIsFocused } from "@react-navigation/native";
import { ResizeMode, Video } from "expo-av";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { colors, radius, space } from "../../../constants/theme";

const CAPTION_INTERVAL_MS = 250;

/** Plays a video with the platform's controls, and draws its captions below. Only this file knows expo-av. */
const VideoPlayer = ({ video: { url, title, captions }, onError }) => {
  const isFocused = useIsFocused();
  const [seconds, setSeconds] = useState(0);
  const caption = captions.find(({ fromSec, toSec }) => fromSec <= seconds && seconds < toSec);

  return (
    <View style={styles.player}>
      <Video
        source={{ uri: url }}
        accessibilityLabel={title}
        useNativeControls
        shouldPlay={isFocused}
        resizeMode={ResizeMode.CONTAIN}
        progressUpdateIntervalMillis={CAPTION_INTERVAL_MS}
        onPlaybackStatusUpdate={(status) => status.isLoaded && setSeconds(status.positionMillis / 1000)}
        onError={onError}
        style={styles.picture}
        videoStyle={styles.video}
        testID="video"
      />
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
  // On the web, expo-av leaves the element at the size of the film.
  video: { width: "100%", height: "100%" },
  // Room for the usual caption, so that the page does not jump from one to the next.
  caption: { minHeight: 144, justifyContent: "center", padding: space.md },
});

export default VideoPlayer;
