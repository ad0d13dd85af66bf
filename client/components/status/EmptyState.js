import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme";
import AppText from "../text/AppText";
import Icon from "../text/Icon";

/** Says why there is nothing here, and what to do next. `children` are optional buttons. */
const EmptyState = ({ icon, title, message, children, testID }) => (
  <View style={styles.empty} testID={testID}>
    <View style={styles.halo}>
      <Icon name={icon} size={26} tone="accentLight" />
    </View>
    <AppText variant="strong" centred style={styles.text}>
      {title}
    </AppText>
    {message && (
      <AppText variant="small" tone="muted" centred style={styles.text}>
        {message}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
  halo: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.accentWash },
  text: { maxWidth: "100%" },
  actions: { maxWidth: "100%", alignItems: "center", gap: space.sm, marginTop: space.sm },
});

export default EmptyState;
