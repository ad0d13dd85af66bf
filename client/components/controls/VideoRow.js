import { useNavigation } from "@react-navigation/native";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, ListRow } from "..";
import { colors, radius, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";

/**
 * Opens a video. Only a list of all videos sets `hasPicture`, as fetching a single one would tell the server which
 * unit is open. Without a connection the picture stays a play symbol, and `onUnreachable` is called.
 */
const VideoRow = ({ video, hasPicture, divided, onUnreachable }) => {
  const { id, title, durationSec, isSilent, thumbUrl } = video;
  const { t } = useLocale();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < 380;
  const thumbnail = (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name="play" tone="accentLight" />
      {hasPicture && thumbUrl && (
        <Image source={{ uri: thumbUrl }} onError={onUnreachable} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );

  return (
    <ListRow
      title={title}
      subtitle={t.knowledge.videoFacts(Math.round(durationSec), isSilent)}
      leading={thumbnail}
      trailing={isNarrow ? null : <Icon name="play-circle" size={24} tone="accentLight" />}
      divided={divided}
      onPress={() => navigation.navigate("Video", { id })}
      style={styles.row}
      testID="video-row"
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  thumbnail: {
    width: 88,
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control / 2,
    backgroundColor: colors.raised,
  },
});

export default VideoRow;
