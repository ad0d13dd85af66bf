import { useNavigationState, useRoute } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";

const WebScene = ({ children }) => {
  const { key } = useRoute();
  const isCovered = useNavigationState((state) => state.routes[state.index].key !== key);
  const isTab = useNavigationState((state) => state.type === "tab");
  return (
    <View inert={isCovered} style={[styles.scene, isCovered && isTab && styles.hidden]}>
      {children}
    </View>
  );
};

/** On the web, covered screens stay in the page. This keeps the keyboard and screen readers out of them. */
export const sceneLayout = ({ children }) =>
  Platform.OS === "web" ? <WebScene>{children}</WebScene> : children;

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: "hidden" } });
