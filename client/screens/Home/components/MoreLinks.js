import { useNavigation } from "@react-navigation/native";
import { Card, ListRow } from "../../../components";
import { useLocale } from "../../../state/locale";
import ChatCard from "../../Chat/ChatCard";
import WorkshopsCard from "../../Workshops/WorkshopsCard";

const MoreLinks = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card flush>
      <ChatCard />
      <WorkshopsCard divided />
      <ListRow
        divided
        icon="edit-3"
        title={t.home.feedback}
        onPress={() => navigation.navigate("Feedback")}
        testID="open-feedback"
      />
    </Card>
  );
};

export default MoreLinks;
