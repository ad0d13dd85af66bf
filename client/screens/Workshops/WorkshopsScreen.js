import { useState } from "react";
import { Button, EmptyState, Note, Notice, Screen } from "../../components";
import useGuardedMutation from "../../hooks/useGuardedMutation";
import { useLocale } from "../../state/locale";
import { dismissChange, useWorkshops } from "../../state/workshops";
import Workshop from "./components/Workshop";

const ChangeNotice = ({ workshop }) => {
  const { t, format } = useLocale();
  const { topic, startsAt, movedFrom, isRemoved } = workshop;
  const dismissing = useGuardedMutation(() => dismissChange(workshop));
  const [known, current] = [movedFrom ?? startsAt, startsAt].map(format.dateAndTime);
  return (
    <Notice
      isError
      icon="calendar"
      action={
        <Button kind="quiet" label={t.workshops.noted} onPress={dismissing.mutate} testID="dismiss-change" />
      }
      testID="workshop-change"
    >
      {isRemoved ? t.workshops.removed(topic, known) : t.workshops.moved(topic, known, current)}
      {dismissing.error && `\n${t.common.saveFailed}`}
    </Notice>
  );
};

const WorkshopsScreen = () => {
  const { t } = useLocale();
  const { workshops, reload, ...shared } = useWorkshops();
  const { status } = shared;
  // Earlier bookings come first. A new one keeps its place, so that its card does not jump out of view.
  const [bookedIds] = useState(() => workshops.filter(({ nickname }) => nickname).map(({ id }) => id));
  const offered = workshops
    .filter(({ isRemoved }) => !isRemoved)
    .sort((a, b) => bookedIds.includes(b.id) - bookedIds.includes(a.id));

  return (
    <Screen title={t.home.workshops}>
      {workshops
        .filter(({ isRemoved, movedFrom }) => isRemoved || movedFrom)
        .map((workshop) => (
          <ChangeNotice key={workshop.id} workshop={workshop} />
        ))}
      {(status === "offline" || status === "error") && (
        <Notice
          icon="wifi-off"
          action={
            status === "error" && (
              <Button kind="quiet" label={t.common.retry} onPress={reload} testID="reload-workshops" />
            )
          }
          testID="no-connection"
        >
          {t.workshops.noConnection}
        </Notice>
      )}
      <Note>{t.workshops.intro}</Note>
      {offered.length === 0 && status === "pending" && <EmptyState icon="users" title={t.common.loading} />}
      {offered.length === 0 && status === "success" && (
        <EmptyState icon="calendar" title={t.workshops.empty} message={t.workshops.emptyHint} />
      )}
      {offered.map((workshop) => (
        <Workshop key={workshop.id} workshop={workshop} {...shared} />
      ))}
    </Screen>
  );
};

export default WorkshopsScreen;
