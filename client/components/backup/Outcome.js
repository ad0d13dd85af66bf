import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Notice } from "..";

/** How an export or a restore ended. It stays on the screen, and screen readers say it. */
const Outcome = ({ message, isError, icon = isError ? undefined : "check-circle", details, testID }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role={isError ? undefined : "status"}>
      <Notice isError={isError} icon={icon} action={details} testID={testID}>
        {message}
      </Notice>
    </View>
  );
};

export default Outcome;
