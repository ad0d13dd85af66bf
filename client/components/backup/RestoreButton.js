import { useState } from "react";
import { Button, useAsk } from "..";
import { pickFile } from "../../device/files";
import { useLocale } from "../../state/locale";
import { useRestore } from "../../state/restore";
import Outcome from "./Outcome";
import ProblemList from "./ProblemList";
import Progress from "./Progress";
import RestoreSummary from "./RestoreSummary";

/**
 * Picks a backup or a CSV file, checks it and shows its summary. `onConfirm({ file, summary }, onProgress)` does the
 * rest, and may resolve with an Outcome's props. `as` draws the control in place of a Button.
 */
const RestoreButton = ({ onConfirm, as: Control = Button, ...control }) => {
  const { t } = useLocale();
  const ask = useAsk();
  const { check } = useRestore();
  const [{ step, share, outcome }, setStatus] = useState({});

  const start = (name) => {
    setStatus({ step: name, share: 0 });
    return (done) => setStatus({ step: name, share: done });
  };
  const fail = (message, details) => setStatus({ outcome: { isError: true, message, details } });

  const confirm = (checked) => {
    const texts = t.backup.summary;
    const { addsAnything } = checked.summary;
    return ask({
      title: addsAnything ? texts.title : texts.nothingNew,
      details: <RestoreSummary {...checked} />,
      actions: [{ label: addsAnything ? texts.confirm : texts.done, value: true, testID: "restore-confirm" }],
    });
  };

  // No mutation, which would stay pending for good in a browser that does not report a cancelled picker.
  const run = async () => {
    let failure = t.backup.readFailed;
    try {
      const picked = await pickFile();
      if (!picked) return;
      const checked = await check(picked, start("checking"));
      if (checked.problems) return fail(t.backup.refused, <ProblemList problems={checked.problems} />);
      setStatus({});
      if (!(await confirm(checked))) return;
      failure = t.backup.restoreFailed;
      setStatus({ outcome: await onConfirm(checked, start("restoring")) });
    } catch {
      fail(failure);
    }
  };

  return (
    <>
      <Control icon="rotate-ccw" label={t.backup.restore} busy={Boolean(step)} onPress={run} {...control} />
      {step && <Progress label={t.backup[step]} share={share} testID="restore-progress" />}
      {outcome && <Outcome {...outcome} testID="restore-result" />}
    </>
  );
};

export default RestoreButton;
