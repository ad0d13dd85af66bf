import { createElement, useEffect, useState } from "react";
import { Button, EmptyState } from "../components";
import { afterNextFrame } from "../device/frames";
import { useLocale } from "../state/locale";
import { loadedParts, loadLaterParts } from "./loadLaterParts";

const NotLoaded = ({ onRetry }) => {
  const { t } = useLocale();
  return (
    <EmptyState icon="wifi-off" title={t.common.fault.notLoaded}>
      <Button label={t.common.retry} onPress={onRetry} />
    </EmptyState>
  );
};

/**
 * A component that stands for one of the later parts. React.lazy would hold back even a loaded screen for a
 * moment, and could not retry a failed download. A silent part waits until its screen has been drawn.
 */
export const later = (name, { isSilent } = {}) => {
  const Later = (props) => {
    const [status, setStatus] = useState(loadedParts() && !isSilent ? "loaded" : "loading");

    useEffect(() => {
      if (status !== "loading") return;
      const load = () =>
        loadLaterParts().then(
          () => setStatus("loaded"),
          () => setStatus("failed"),
        );
      if (isSilent) return afterNextFrame(load);
      load();
    }, [status]);

    if (status === "loaded") return createElement(loadedParts()[name](), props);
    return status === "failed" && !isSilent ? <NotLoaded onRetry={() => setStatus("loading")} /> : null;
  };
  return Later;
};
