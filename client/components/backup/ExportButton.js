import { useEffect, useState } from "react";
import { Button } from "..";
import { shareFile } from "../../device/files";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { buildFile, noteBackup, onLogChange } from "../../state/backup";
import { useLocale } from "../../state/locale";
import Outcome from "./Outcome";
import Progress from "./Progress";

const MIME_TYPES = { backup: "application/json", csv: "text/csv" };

/**
 * Makes the `file`, "backup" or "csv". `as` draws the control in place of a Button. It needs no state
 * but the texts, because the crash page shows it too.
 */
const ExportButton = ({ file: kind, as: Control = Button, ...control }) => {
  const { t, format } = useLocale();
  const texts = t.backup.files[kind];
  const [share, setShare] = useState(0);
  const [outcome, setOutcome] = useState(null);

  // What was said about the log holds only until it changes.
  useEffect(() => onLogChange(() => setOutcome(null)), []);

  const fail = () => setOutcome({ isError: true, message: t.backup.exportFailed });

  const offer = ({ refusal, day, text, count }) => {
    if (refusal) return setOutcome({ icon: "info", message: t.backup[refusal] });
    setOutcome({ message: texts.ready(t.backup.entries(count, format)) });
    // Not awaited: the progress bar ends when the file is made, and not when the share sheet closes.
    shareFile(texts.name(day), text, MIME_TYPES[kind])
      .then(() => kind === "backup" && noteBackup(day))
      .catch(fail);
  };

  const exporting = useGuardedMutation(() => {
    setShare(0);
    setOutcome(null);
    return buildFile(kind, setShare).then(offer, fail);
  });

  return (
    <>
      <Control
        icon={kind === "backup" ? "download" : "grid"}
        label={texts.action}
        busy={exporting.isPending}
        onPress={exporting.mutate}
        testID={`export-${kind}`}
        {...control}
      />
      {exporting.isPending && <Progress label={t.backup.exporting} share={share} testID="export-progress" />}
      {outcome && <Outcome {...outcome} testID="export-result" />}
    </>
  );
};

export default ExportButton;
