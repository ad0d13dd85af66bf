import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components";
import { useLocale } from "../../state/locale";
import { useNextBooking } from "../../state/workshops";

/** Home's row for the workshops, which shows the next booking or a change to one. */
const WorkshopsCard = (props) => {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { topic, startsAt, isRemoved, movedFrom, hasStarted } = useNextBooking() ?? {};
  const news = (isRemoved && "removed") || (movedFrom && "moved") || (hasStarted && "started");
  return (
    <ListRow
      icon="users"
      title={t.home.workshops}
      subtitle={topic && `${t.workshops.state[news || "booked"]}: ${topic}\n${format.dateAndTime(startsAt)}`}
      hasNews={Boolean(news)}
      onPress={() => navigation.navigate("Workshops")}
      testID="open-workshops"
      {...props}
    />
  );
};

export default WorkshopsCard;
