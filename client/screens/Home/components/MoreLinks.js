import { useNavigation } from "@react-navigation/native";
import { Card, ListRow } from "../../../components";
import { useLocale } from "../../../state/locale";

const LINKS = [
  { screen: "Chat", icon: "message-circle" },
  { screen: "Workshops", icon: "users" },
  { screen: "Feedback", icon: "edit-3" },
];

const MoreLinks = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card flush>
      {LINKS.map(({ screen, icon }, index) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t.home[screen.toLowerCase()]}
          divided={index > 0}
          onPress={() => navigation.navigate(screen)}
          testID={`open-${screen.toLowerCase()}`}
        />
      ))}
    </Card>
  );
};

export default MoreLinks;
