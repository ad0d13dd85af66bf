import { CALENDAR_MIME_TYPE, calendarFile } from "@drinking-habit/core/calendarFile";
import { Button, Note, Notice, useAsk } from "../../../components";
import { shareFile } from "../../../device/files";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import useOpenLink from "../../../hooks/useOpenLink";
import { useLocale } from "../../../state/locale";

// The title is neutral, since colleagues may see a calendar. The schedule names no length, so an hour is blocked.
const eventOf = ({ id, topic, startsAt, joinInfo, link }, t) => ({
  uid: `workshop-${id}`,
  title: t.workshops.calendarTitle,
  start: new Date(startsAt),
  durationMin: 60,
  alarmMinutesBefore: 15,
  location: joinInfo,
  description: [topic, link, t.workshops.calendarText].filter(Boolean).join("\n"),
});

const OwnSeat = ({ workshop, isBusy, isOffline, onCancel, refresh }) => {
  const { t, format } = useLocale();
  const ask = useAsk();
  const openLink = useOpenLink();

  const joining = useGuardedMutation(async () => {
    const link = (await refresh(workshop))?.link;
    if (link) openLink(link);
  });

  const saving = useGuardedMutation(() =>
    shareFile("workshop.ics", calendarFile([eventOf(workshop, t)], new Date()), CALENDAR_MIME_TYPE),
  );

  const cancel = async () => {
    const isSure = await ask({
      title: t.workshops.cancelTitle,
      message: `${workshop.topic}\n${format.dateAndTime(workshop.startsAt)}`,
      actions: [{ label: t.workshops.cancel, value: true, kind: "danger", testID: "confirm-cancel" }],
      cancelLabel: t.workshops.keep,
    });
    if (isSure) onCancel();
  };

  return (
    <>
      <Notice icon="check-circle" testID="own-seat">
        {t.workshops.registeredAs(workshop.nickname)}
      </Notice>
      {workshop.link && (
        <Button
          icon="external-link"
          label={t.workshops.join}
          busy={joining.isPending}
          onPress={joining.mutate}
          testID="workshop-link"
        />
      )}
      {!workshop.hasStarted && (
        <>
          <Button
            kind="secondary"
            icon="calendar"
            label={t.workshops.saveToCalendar}
            onPress={saving.mutate}
            testID="workshop-calendar"
          />
          {saving.isSuccess && <Note>{t.workshops.calendarNote}</Note>}
          {saving.error && <Notice isError>{t.common.saveFailed}</Notice>}
          <Button
            kind="quiet"
            label={t.workshops.cancel}
            busy={isBusy}
            disabled={isOffline}
            onPress={cancel}
            testID="cancel-registration"
          />
        </>
      )}
    </>
  );
};

export default OwnSeat;
