import { addDays } from "@drinking-habit/core/days";
import { weeklyHours } from "@drinking-habit/core/services/chatHours";
import { AppText, Card } from "../../../components";
import { useContent } from "../../../state/content";
import { useLocale } from "../../../state/locale";
import { useProfile } from "../../../state/profile";

const A_SUNDAY = "2023-12-31";
const ALL_DAY = "00:00–24:00";

const describeHours = ({ chatHours, timeZone }, { t, format }) => {
  const name = (weekday) => format.weekday(addDays(A_SUNDAY, weekday));
  const lines = weeklyHours(chatHours).map(({ first, last, times }) => {
    const days = first === last ? name(first) : `${name(first)}–${name(last)}`;
    return `${days} ${times === ALL_DAY ? t.chat.allDay : times}`;
  });
  const isElsewhere = new Intl.DateTimeFormat().resolvedOptions().timeZone !== timeZone;
  return [...lines, ...(isElsewhere ? [t.chat.timeZone(timeZone)] : [])].join("\n");
};

const ChatFacts = () => {
  const locale = useLocale();
  const { t } = locale;
  const { programme } = useContent();
  const { pseudonym } = useProfile();
  return (
    <Card>
      {programme?.chatHours.length > 0 && (
        <AppText variant="small" testID="chat-hours">
          <AppText variant="label">{t.chat.hours}</AppText>
          {`\n${describeHours(programme, locale)}`}
        </AppText>
      )}
      <AppText variant="small">
        <AppText variant="label">{t.chat.pseudonym}</AppText>
        {"\n"}
        <AppText variant="small" testID="pseudonym">
          {pseudonym}
        </AppText>
      </AppText>
      <AppText variant="small" tone="muted">
        {t.chat.privacy}
      </AppText>
    </Card>
  );
};

export default ChatFacts;
