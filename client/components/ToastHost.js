import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radius, size, space } from "../constants/theme";
import useReducedMotion from "../hooks/useReducedMotion";
import AppText from "./AppText";
import Button from "./Button";
import Row from "./Row";
import { attachToastHost, hideToast } from "./toast";

const HEADER_CLEARANCE = 68;
const PLUS_BUTTON_CLEARANCE = 28;

const ToastBody = ({ isVisible, text1, props: { action, isError } }) => (
  <View role="status" style={styles.frame}>
    {isVisible && (
      <Row wrap gap="xs" style={[styles.toast, isError && styles.error]}>
        <AppText variant="small" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Button
            {...action}
            kind="quiet"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    )}
  </View>
);

const config = { plain: (props) => <ToastBody {...props} /> };
const SLIDE = { type: "timing", duration: 160 };
const JUMP = { type: "timing", duration: 0 };

const ToastHost = () => {
  useEffect(() => attachToastHost(Toast), []);
  const insets = useSafeAreaInsets();
  // On a short screen the foot is where the one-tap chips are, and Undo must not land under the finger.
  const isShort = useWindowDimensions().height < 720;
  return (
    <Toast
      config={config}
      type="plain"
      position={isShort ? "top" : "bottom"}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={size.tabBar + PLUS_BUTTON_CLEARANCE + insets.bottom}
      animationConfig={useReducedMotion() ? JUMP : SLIDE}
    />
  );
};

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: size.column, paddingHorizontal: space.lg },
  toast: {
    minHeight: 52,
    alignContent: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.danger },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "50%", paddingVertical: space.sm },
});

export default ToastHost;
