import { StyleSheet } from "react-native";
import { AppText, Card, Icon, Notice, Row, showToast } from "../../../components";
import useGuardedMutation from "../../../hooks/useGuardedMutation";
import { useLocale } from "../../../state/locale";
import OwnSeat from "./OwnSeat";
import Registration from "./Registration";

const Line = ({ icon, children, testID }) => (
  <Row>
    <Icon name={icon} size={16} tone="muted" />
    <AppText variant="small" style={styles.line} testID={testID}>
      {children}
    </AppText>
  </Row>
);

const Workshop = ({ workshop, status, register, cancel, refresh }) => {
  const { t, format } = useLocale();
  const { topic, startsAt, joinInfo, capacity, freeSeats, hasStarted } = workshop;
  const isBooked = workshop.nickname !== null;
  const isUnreachable = status === "offline" || status === "error";
  const when = format.dateAndTime(startsAt);

  const booking = useGuardedMutation(async ({ nickname }) => {
    await (nickname ? register(workshop, nickname) : cancel(workshop));
    showToast(nickname ? t.workshops.registered : t.workshops.cancelled);
  });
  // A later list can show that a request counted after all.
  const hasFailed = booking.isError && Boolean(booking.variables.nickname) !== isBooked;
  const { failure } = t.workshops;

  return (
    <Card title={topic} hero={isBooked} testID="workshop">
      <Line icon="calendar">{hasStarted ? `${when} · ${t.workshops.started}` : when}</Line>
      <Line icon="video">{joinInfo}</Line>
      <Line icon={isUnreachable ? "wifi-off" : "users"} testID="free-seats">
        {freeSeats === null && (isUnreachable ? t.workshops.seatsUnknown : t.common.loading)}
        {freeSeats === 0 && t.workshops.full}
        {freeSeats > 0 && t.workshops.freeSeats(freeSeats, capacity)}
      </Line>
      {hasFailed && (
        <Notice isError testID="booking-failure">
          {failure[booking.error.code] ?? (isUnreachable ? failure.unconfirmed : failure.other)}
        </Notice>
      )}
      {isBooked ? (
        <OwnSeat
          workshop={workshop}
          isBusy={booking.isPending}
          isOffline={status === "offline"}
          onCancel={() => booking.mutate({})}
          refresh={refresh}
        />
      ) : (
        <Registration workshop={workshop} isBusy={booking.isPending} onSubmit={booking.mutate} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ line: { flex: 1 } });

export default Workshop;
