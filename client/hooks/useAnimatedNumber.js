import { useEffect, useRef, useState } from "react";
import { Animated, Easing } from "react-native";
import useReducedMotion from "./useReducedMotion";

/** An Animated.Value that moves to `value` whenever that changes. With reduced motion it jumps. */
const useAnimatedNumber = (value, { duration }) => {
  const [animated] = useState(() => new Animated.Value(value));
  const aimedAt = useRef(value);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (aimedAt.current === value) return;
    aimedAt.current = value;
    Animated.timing(animated, {
      toValue: value,
      duration: isStill ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [animated, value, duration, isStill]);

  return animated;
};

export default useAnimatedNumber;
