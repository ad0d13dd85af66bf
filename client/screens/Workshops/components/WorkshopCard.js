import { dayOf, timeOf } from "@drinking-habit/core/days";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Icon, Notice, Row, showToast, useAsk } from "../../../components";
import useOpenLink from "../../../hooks/useOpenLink";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import NicknameForm from "./NicknameForm";

const Fact = ({ icon, children, testID }) => (
  <Row>
    <Icon name={icon} size={16} tone="muted" />
    <AppText variant="small" style={styles.fact} testID={testID}>
      {children}
    </AppText>
  </Row>
);

const WorkshopCard = ({ workshop, isOffline, onRegister, onCancel }) => {
  const { t, format } = useLocale();
  const ask = useAsk();
  const openLink = useOpenLink();
  const [isNaming, setIsNaming] = useState(false);
  const { topic, joinInfo, nickname, link, capacity, freeSeats, hasStarted } = workshop;
  const start = new Date(workshop.startsAt);
  const when = t.workshops.when(format.shortDay(dayOf(start)), timeOf(start));

  const booking = useGuardedMutation(async ({ change, confirmation }) => {
    await change();
    setIsNaming(false);
    showToast(confirmation);
  });

  const register = (name) =>
    booking.mutate({ change: () => onRegister(workshop, name), confirmation: t.workshops.registered });

  const cancel = async () => {
    const isSure = await ask({
      title: t.workshops.cancelTitle,
      message: `${topic}\n${when}`,
      actions: [{ label: t.workshops.cancel, value: true, kind: "danger", testID: "confirm-cancel" }],
      cancelLabel: t.workshops.keep,
    });
    if (isSure) booking.mutate({ change: () => onCancel(workshop), confirmation: t.workshops.cancelled });
  };

  return (
    <Card title={topic} hero={nickname !== null} testID="workshop">
      <Fact icon="calendar">{hasStarted ? `${when} · ${t.workshops.started}` : when}</Fact>
      <Fact icon="video">{joinInfo}</Fact>
      {freeSeats !== null && (
        <Fact icon="users" testID="free-seats">
          {freeSeats === 0 ? t.workshops.full : t.workshops.freeSeats(freeSeats, capacity)}
        </Fact>
      )}
      {booking.error && (
        <Notice isError>{t.workshops.failure[booking.error.code] ?? t.workshops.failure.other}</Notice>
      )}
      {nickname !== null ? (
        <>
          <Notice icon="check-circle" testID="own-seat">
            {t.workshops.registeredAs(nickname)}
          </Notice>
          {link && (
            <Button
              icon="external-link"
              label={t.workshops.join}
              onPress={() => openLink(link)}
              testID="workshop-link"
            />
          )}
          {!hasStarted && (
            <Button
              kind="secondary"
              label={t.workshops.cancel}
              busy={booking.isPending}
              disabled={isOffline}
              onPress={cancel}
              testID="cancel-registration"
            />
          )}
        </>
      ) : isNaming && freeSeats > 0 ? (
        <NicknameForm isBusy={booking.isPending} onSubmit={register} onClose={() => setIsNaming(false)} />
      ) : (
        <Button
          kind="secondary"
          label={t.workshops.register}
          aria-label={`${t.workshops.register}: ${topic}, ${when}`}
          disabled={freeSeats === 0 || isOffline}
          onPress={() => setIsNaming(true)}
          testID="register"
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ fact: { flex: 1 } });

export default WorkshopCard;
