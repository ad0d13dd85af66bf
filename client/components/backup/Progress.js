import { StyleSheet, View } from "react-native";
import { AppText, ProgressBar } from "..";
import { space } from "../../constants/theme";

const Progress = ({ label, share, testID }) => (
  <View style={styles.progress} testID={testID}>
    <ProgressBar label={label} share={share} />
    <AppText variant="small" tone="muted" aria-hidden>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({ progress: { gap: space.xs } });

export default Progress;
