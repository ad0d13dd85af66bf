import { startTransition, useEffect, useState } from "react";
import { afterNextFrame } from "../../device/frames";

/** Calls `children()` once the screen around it has been drawn, so that their code does not delay its first frame. */
const Deferred = ({ children }) => {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => afterNextFrame(() => startTransition(() => setIsDue(true))), []);
  return isDue ? children() : null;
};

export default Deferred;
