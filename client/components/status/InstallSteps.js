import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import AppText from "../text/AppText";
import Icon from "../text/Icon";

const ICONS = { backUp: "download", share: "share", enterCode: "smartphone", restore: "smartphone" };

/** What to do on iOS, where a page cannot install itself. `steps` are keys of the texts. */
const InstallSteps = ({ steps }) => {
  const { t } = useLocale();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={styles.halo}>
            <Icon name={ICONS[step]} tone="accentLight" />
          </View>
          <AppText variant="label" style={styles.text}>
            {index + 1}. {t.install.steps[step]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md },
  step: { flexDirection: "row", alignItems: "center", gap: space.md },
  halo: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.accentWash },
  text: { flex: 1, minWidth: 0 },
});

export default InstallSteps;
