import { Button, Notice, RestoreButton } from "../../../components";
import { hapticSuccess } from "../../../device/haptics";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import { updateProfile, useProfile } from "../../../state/profile";
import { useRestore } from "../../../state/restore";
import { ActionRow } from "./SettingRow";

/** The phone's start date wins a merge, which is wrong for someone who joined anew only in order to restore. */
const StartDateOffer = ({ startDate }) => {
  const { t, format } = useLocale();
  const saving = useGuardedMutation(() => updateProfile({ startDate }));
  if (useProfile().startDate === startDate) return null;
  return (
    <>
      <Button
        kind="quiet"
        label={t.backup.takeStartDate(format.fullDate(startDate))}
        onPress={saving.mutate}
        testID="take-start-date"
      />
      {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
    </>
  );
};

const RestoreRow = () => {
  const { t, format } = useLocale();
  const { restore } = useRestore();

  const merge = async ({ file, summary: { addsAnything, counts } }, onProgress) => {
    const details = !file.isLog && <StartDateOffer startDate={file.profile.startDate} />;
    if (!addsAnything) return { message: t.backup.nothingRestored, details };
    await restore(file, onProgress);
    hapticSuccess();
    const entries = t.backup.entries(counts.entries, format);
    return { message: counts.entries > 0 ? t.backup.restored(entries) : t.backup.restoredOthers, details };
  };

  return <RestoreButton as={ActionRow} onConfirm={merge} testID="restore-csv" />;
};

export default RestoreRow;
