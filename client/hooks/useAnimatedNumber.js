import { useEffect, useRef, useState } from "react";
import { Animated, Easing } from "react-native";
import useReducedMotion from "./useReducedMotion";

/** A number that moves to `value` whenever that changes. With reduced motion it jumps. */
const useAnimatedNumber = (value, durationMs) => {
  const [shown, setShown] = useState(value);
  const reached = useRef(value);
  const duration = useReducedMotion() ? 0 : durationMs;

  useEffect(() => {
    if (reached.current === value) return;
    const animated = new Animated.Value(reached.current);
    animated.addListener((frame) => setShown((reached.current = frame.value)));
    const easing = Easing.out(Easing.cubic);
    const move = Animated.timing(animated, { toValue: value, duration, easing, useNativeDriver: false });
    move.start();
    return () => move.stop();
  }, [value, duration]);

  return shown;
};

export default useAnimatedNumber;
