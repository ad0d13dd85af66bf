import { useEffect } from "react";

const DELAY_MS = 400;

/** Evaluates the list library while the user reads Home, as the log sheet and two tabs wait for it. */
const WarmUp = () => {
  useEffect(() => {
    const timer = setTimeout(() => require("@shopify/flash-list"), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
};

export default WarmUp;
