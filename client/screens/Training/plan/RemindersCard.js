import { CALENDAR_MIME_TYPE, calendarFile } from "@drinking-habit/core/calendarFile";
import { calendarEventsOf, currentMoments } from "@drinking-habit/core/coach/moments";
import { useMutation } from "@tanstack/react-query";
import { Button, Card, Note, Notice, PushToggle } from "../../../components";
import { shareFile } from "../../../device/files";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useToday } from "../../../state/clock";
import { useLocale } from "../../../state/locale";
import { switchReminders, useConditions, useMoments, useMyDay, useWantsReminders } from "../../../state/plan";

const RemindersCard = ({ title }) => {
  const { t } = useLocale();
  const wantsReminders = useWantsReminders();
  const { hasFluidLimit } = useConditions();
  const events = calendarEventsOf(currentMoments(useMoments()), {
    myDay: useMyDay(),
    today: useToday(),
    title: t.plan.reminders.calendarTitle,
  });
  const switching = useMutation({ mutationFn: switchReminders });
  const saving = useGuardedMutation(() =>
    shareFile(t.plan.reminders.calendarFile, calendarFile(events, new Date()), CALENDAR_MIME_TYPE),
  );

  if (hasFluidLimit) {
    return (
      <Card title={title}>
        <Note>{t.plan.reminders.fluidLimit}</Note>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <PushToggle kind="reminder" value={wantsReminders} onChange={switching.mutate} />
      {switching.isError && <Notice isError>{t.common.saveFailed}</Notice>}
      {events.length === 0 && wantsReminders && <Notice>{t.plan.reminders.needsMoment}</Notice>}
      {events.length > 0 && (
        <>
          <Button
            kind="secondary"
            icon="calendar"
            label={t.plan.reminders.calendar}
            onPress={saving.mutate}
            testID="save-calendar"
          />
          {saving.isError && <Notice isError>{t.plan.reminders.calendarFailed}</Notice>}
          <Note>{t.plan.reminders.calendarNote}</Note>
        </>
      )}
    </Card>
  );
};

export default RemindersCard;
