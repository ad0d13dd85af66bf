import { Text } from "react-native";
import { AppText } from "../../../components";
import { colors } from "../../../constants/theme";

/** A title in three parts, the middle one accented. */
const AccentTitle = ({ parts: [before, accented, after], ...props }) => (
  <AppText variant="title" {...props}>
    {before}
    <Text style={{ color: colors.accentLight }}>{accented}</Text>
    {after}
  </AppText>
);

export default AccentTitle;
