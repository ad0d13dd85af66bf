import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Icon, Row } from "../../../components";
import { space } from "../../../constants/theme";
import useIsLargeText from "../../../hooks/useIsLargeText";
import { useLocale } from "../../../state/locale";

const REASON_ICONS = {
  device: "smartphone",
  anonymous: "user-x",
  services: "message-circle",
  uncounted: "eye-off",
};

/** The app's own word, in the app's own colours: no content file can change it. */
const PrivacyPromise = () => {
  const texts = useLocale().t.sponsor.privacy;
  const navigation = useNavigation();
  const hasRoomForIcons = !useIsLargeText();
  return (
    <Card hero title={texts.title} testID="sponsor-privacy">
      <Row wrap>
        <Icon name="shield" size={26} tone="accentLight" />
        <AppText variant="figure" tone="accentLight">
          {texts.answer}
        </AppText>
      </Row>
      {Object.entries(REASON_ICONS).map(([reason, icon]) => (
        <View key={reason} style={styles.reason}>
          {hasRoomForIcons && <Icon name={icon} tone="muted" />}
          <View style={styles.words}>
            <AppText variant="label">{texts[reason].title}</AppText>
            <AppText variant="small" tone="muted">
              {texts[reason].text}
            </AppText>
          </View>
        </View>
      ))}
      <AppText variant="small">{texts.outside}</AppText>
      <Button kind="quiet" label={texts.notice} onPress={() => navigation.navigate("Privacy")} />
    </Card>
  );
};

const styles = StyleSheet.create({
  reason: { flexDirection: "row", gap: space.md, paddingLeft: 2 },
  words: { flex: 1 },
});

export default PrivacyPromise;
