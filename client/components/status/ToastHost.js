import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radius, size, space } from "../../constants/theme";
import useReducedMotion from "../../hooks/useReducedMotion";
import AppText from "../text/AppText";
import Button from "../controls/Button";
import Row from "../layout/Row";
import { hideToast } from "./toast";

const HEADER_CLEARANCE = 60;
const PLUS_BUTTON_CLEARANCE = 28;

const SLIDE = { type: "timing", duration: 160 };
const JUMP = { type: "timing", duration: 0 };

const Message = ({ text, action, isError }) => {
  // It slides in across the tab bar, and must not swallow a tap on its way.
  const [hasArrived, setHasArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setHasArrived, 2 * SLIDE.duration, true);
    return () => clearTimeout(timer);
  }, []);

  const act = () => {
    hideToast();
    action.onPress();
  };

  return (
    <Row wrap gap="xs" style={[styles.toast, isError && styles.error, !hasArrived && styles.passing]}>
      <AppText variant="small" style={styles.message}>
        {text}
      </AppText>
      {action && <Button {...action} kind="quiet" onPress={act} />}
    </Row>
  );
};

const ToastBody = ({ isVisible, position, text1, props }) => (
  <View
    role="status"
    style={[
      styles.frame,
      position === "top" && (props.mayCoverTitle ? styles.overTitle : styles.belowHeader),
    ]}
  >
    {isVisible && <Message text={text1} {...props} />}
  </View>
);

const config = { plain: (props) => <ToastBody {...props} /> };

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="plain"
      topOffset={insets.top + space.sm}
      bottomOffset={size.tabBar + PLUS_BUTTON_CLEARANCE + insets.bottom}
      animationConfig={useReducedMotion() ? JUMP : SLIDE}
    />
  );
};

const styles = StyleSheet.create({
  passing: { pointerEvents: "none" },
  frame: { pointerEvents: "box-none", width: "100%", maxWidth: size.column, paddingHorizontal: space.lg },
  belowHeader: { paddingTop: HEADER_CLEARANCE },
  // The button beside the title stays free.
  overTitle: { paddingLeft: space.sm, paddingRight: size.touch + space.sm },
  toast: {
    minHeight: 52,
    alignContent: "center",
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.danger },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "50%", minWidth: 0, paddingVertical: space.sm },
});

export default ToastHost;
