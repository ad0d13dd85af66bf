import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components";
import { useUnreadCount } from "../../state/chat";
import { useLocale } from "../../state/locale";

/** Home's row for the chat, which shows unread replies. */
const ChatCard = (props) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <ListRow
      icon="message-circle"
      title={t.home.chat}
      subtitle={unreadCount > 0 && t.chat.unread(unreadCount)}
      hasNews={unreadCount > 0}
      onPress={() => navigation.navigate("Chat")}
      testID="open-chat"
      {...props}
    />
  );
};

export default ChatCard;
