import { StyleSheet } from "react-native";
import { radius } from "../../constants/theme";
import Icon from "../text/Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, tone, style, ...props }) => (
  <Touchable style={[styles.button, style]} {...props}>
    <Icon name={icon} size={22} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});

export default IconButton;
