import { useState } from "react";

/** Calls `apply` during the render in which another screen has handed over a new value for a route param. */
const useParamChange = (value, apply) => {
  const [applied, setApplied] = useState(value);
  if (value === applied) return;
  setApplied(value);
  if (value) apply();
};

export default useParamChange;
