import { useState } from "react";
import { Button, useAsk } from "../../../components";
import { pickFile } from "../../../device/files";
import { hapticSuccess } from "../../../device/haptics";
import { useLocale } from "../../../state/locale";
import { useRestore } from "../../../state/restore";
import Outcome from "../../../components/status/Outcome";
import ProblemList from "./ProblemList";
import Progress from "../../../components/status/Progress";

const questionFor = ({ newCount, existingCount, firstDay, lastDay }, fileName, { t, format }) => {
  const texts = t.backup.preview;
  const lines = [
    fileName,
    texts.days(format.fullDate(firstDay), format.fullDate(lastDay)),
    "",
    texts.added(t.backup.entries(newCount, format)),
    texts.existing(t.backup.entries(existingCount, format)),
    "",
    texts.keeps,
  ];
  return {
    title: newCount > 0 ? texts.title : texts.nothingNew,
    message: lines.join("\n"),
    actions: [{ label: newCount > 0 ? texts.confirm : texts.done, value: true, testID: "restore-confirm" }],
  };
};

const RestoreButton = () => {
  const locale = useLocale();
  const { t, format } = locale;
  const ask = useAsk();
  const { check, restore } = useRestore();
  // One of { step, share } while it works, and { problems }, { failure } or { added } afterwards.
  const [{ step, share, problems, failure, added }, setStatus] = useState({});

  const run = async () => {
    let possibleFailure = "readFailed";
    const start = (name) => {
      setStatus({ step: name, share: 0 });
      return (done) => setStatus({ step: name, share: done });
    };
    try {
      const file = await pickFile();
      if (!file) return;
      const checked = await check(file, start("checking"));
      setStatus({ problems: checked.problems });
      if (checked.problems || !(await ask(questionFor(checked.preview, file.name, locale)))) return;
      possibleFailure = "restoreFailed";
      setStatus({ added: checked.preview.newCount && (await restore(checked.log, start("restoring"))) });
      hapticSuccess();
    } catch {
      setStatus({ failure: possibleFailure });
    }
  };

  const outcome = () => {
    if (problems)
      return { isError: true, message: t.backup.refused, details: <ProblemList problems={problems} /> };
    if (failure) return { isError: true, message: t.backup[failure] };
    if (added === 0) return { message: t.backup.nothingRestored };
    return added && { message: t.backup.restored(t.backup.entries(added, format)) };
  };

  return (
    <>
      <Button
        kind="secondary"
        icon="rotate-ccw"
        label={t.backup.restore}
        busy={Boolean(step)}
        onPress={run}
        testID="restore-csv"
      />
      {step && <Progress label={t.backup[step]} share={share} testID="restore-progress" />}
      {outcome() && <Outcome {...outcome()} testID="restore-result" />}
    </>
  );
};

export default RestoreButton;
