import { VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Button, IconButton } from "../../../components";
import { colors, space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";

/** The app stays upright, so on a phone its full screen is turned on its side. */
const FullScreen = ({ caption, onClose, children }) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const height = windowHeight - 2 * Math.max(insets.top, insets.bottom);
  const frame =
    height > width ? { width: height, height: width, transform: [{ rotate: "90deg" }] } : { width, height };
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={styles.ground}>
        <View style={frame}>
          {children}
          <View style={styles.foot}>
            <AppText centred style={styles.fill} testID="full-screen-caption">
              {caption}
            </AppText>
            <IconButton icon="minimize" label={t.knowledge.leaveFullScreen} onPress={onClose} />
          </View>
        </View>
      </View>
    </Modal>
  );
};

/** The system's full screen shows only captions that are part of the file, so this has a full screen of its own. */
const VideoPicture = ({ player, title, caption, shouldPlay, hasFailed, style }) => {
  const { t } = useLocale();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  // Android can turn only a texture, and shows a player in one view at a time.
  const view = {
    player,
    accessibilityLabel: title,
    fullscreenOptions: { enable: false },
    surfaceType: "textureView",
  };
  if (isFullScreen && !hasFailed) {
    return (
      <FullScreen caption={caption} onClose={() => setIsFullScreen(false)}>
        <VideoView {...view} style={styles.fill} />
      </FullScreen>
    );
  }
  return (
    <>
      <VideoView {...view} style={style} />
      {!hasFailed && (
        <Button
          kind="quiet"
          icon="maximize"
          label={t.knowledge.fullScreen}
          onPress={() => setIsFullScreen(true)}
          testID="video-full-screen"
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.night },
  foot: { minHeight: 64, flexDirection: "row", alignItems: "center", padding: space.sm },
  fill: { flex: 1 },
});

export default VideoPicture;
