import { isBackupDue } from "@drinking-habit/core/log/backup/backupDue";
import { useNavigation } from "@react-navigation/native";
import { useLastBackup } from "../../state/backup";
import { useToday } from "../../state/clock";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";
import { useDismissedPrompts } from "../../state/prompts";

// With today in its id, Home's list of closed prompts tells when this one was last closed.
const ID_PREFIX = "backup-";

const useBackupPrompt = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { startDate } = useProfile();
  const today = useToday();
  const lastBackup = useLastBackup();
  const closedDays = (useDismissedPrompts() ?? [])
    .filter((id) => id.startsWith(ID_PREFIX))
    .map((id) => id.slice(ID_PREFIX.length));
  if (lastBackup === undefined || !isBackupDue({ startDate, today, lastBackup, closedDays })) return null;
  return {
    id: ID_PREFIX + today,
    icon: "download",
    text: t.backup.prompt,
    actions: [
      { label: t.backup.promptAction, onPress: () => navigation.navigate("Backup"), testID: "open-backup" },
    ],
  };
};

export default useBackupPrompt;
