import { dayOf, timeOf } from "@drinking-habit/core/days";
import { Notice } from "../../../components";
import { useLocale } from "../../../state/locale";

const ClosedNotice = ({ nextSlot }) => {
  const { t, format } = useLocale();
  return (
    <Notice icon="moon" testID="chat-closed">
      {nextSlot
        ? t.chat.closedUntil(format.longDay(dayOf(nextSlot.from)), timeOf(nextSlot.from), timeOf(nextSlot.to))
        : t.chat.closed}
    </Notice>
  );
};

export default ClosedNotice;
