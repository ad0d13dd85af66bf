import { startTransition, useEffect, useState } from "react";
import { afterNextFrame } from "../device/frames";

/** Like useDeferredValue, but it always waits until the frame with the new value has been drawn. */
const useDrawnValue = (value, initialValue = value) => {
  const [drawn, setDrawn] = useState(initialValue);
  useEffect(() => afterNextFrame(() => startTransition(() => setDrawn(value))), [value]);
  return drawn;
};

export default useDrawnValue;
