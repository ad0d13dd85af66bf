import { useState } from "react";
import { Button } from "..";
import { shareFile } from "../../device/files";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { buildExport } from "../../state/exportFile";
import { useLocale } from "../../state/locale";
import Outcome from "../status/Outcome";
import Progress from "../status/Progress";

/** It needs no state but the texts, because the crash page shows it too. */
const ExportButton = () => {
  const { t, format } = useLocale();
  const [share, setShare] = useState(0);
  const [count, setCount] = useState(null);
  const [hasSharingFailed, setHasSharingFailed] = useState(false);

  const exporting = useGuardedMutation(async () => {
    setShare(0);
    setHasSharingFailed(false);
    const file = await buildExport(setShare);
    setCount(file.count);
    if (file.count === 0) return;
    // Not awaited: iOS never answers when someone picks an app in the share sheet and then cancels there.
    shareFile(t.backup.fileName(file.day), file.text, "text/csv").catch(() => setHasSharingFailed(true));
  });

  const outcome = () => {
    if (exporting.error || hasSharingFailed) return { isError: true, message: t.backup.exportFailed };
    if (count === 0) return { icon: "info", message: t.backup.nothingToExport };
    return count && { message: t.backup.exported(t.backup.entries(count, format)) };
  };

  return (
    <>
      <Button
        kind="secondary"
        icon="share"
        label={t.backup.export}
        busy={exporting.isPending}
        onPress={exporting.mutate}
        testID="export-csv"
      />
      {exporting.isPending ? (
        <Progress label={t.backup.exporting} share={share} testID="export-progress" />
      ) : (
        outcome() && <Outcome {...outcome()} testID="export-result" />
      )}
    </>
  );
};

export default ExportButton;
