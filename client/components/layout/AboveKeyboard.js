import { useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";

/** A view whose content ends where the on-screen keyboard begins. */
const AboveKeyboard = (props) => {
  const [isKeyboardShown, setIsKeyboardShown] = useState(false);

  // Edge to edge, Android reports a closed keyboard as still covering as much as both system bars.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsKeyboardShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsKeyboardShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS !== "android" || isKeyboardShown}
      {...props}
    />
  );
};

export default AboveKeyboard;
