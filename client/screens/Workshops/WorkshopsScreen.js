import { AppText, Button, EmptyState, Notice, Screen } from "../../components";
import { useLocale } from "../../state/locale";
import { useWorkshops } from "../../state/workshops";
import WorkshopCard from "./components/WorkshopCard";

const WorkshopsScreen = () => {
  const { t } = useLocale();
  const { workshops, status, reload, register, cancel } = useWorkshops();
  const isEmpty = workshops.length === 0;

  return (
    <Screen title={t.home.workshops}>
      <AppText tone="muted">{t.workshops.intro}</AppText>
      {(status === "offline" || status === "failed") && (
        <Notice
          icon="wifi-off"
          action={status === "failed" && <Button kind="quiet" label={t.common.retry} onPress={reload} />}
          testID="no-connection"
        >
          {t.workshops.noConnection}
        </Notice>
      )}
      {isEmpty && status === "loading" && <EmptyState icon="users" title={t.common.loading} />}
      {isEmpty && status === "loaded" && (
        <EmptyState icon="calendar" title={t.workshops.empty} message={t.workshops.emptyHint} />
      )}
      {workshops.map((workshop) => (
        <WorkshopCard
          key={workshop.id}
          workshop={workshop}
          isOffline={status === "offline"}
          onRegister={register}
          onCancel={cancel}
        />
      ))}
    </Screen>
  );
};

export default WorkshopsScreen;
