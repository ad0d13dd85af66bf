import { StyleSheet, View } from "react-native";
import { gradients } from "../../constants/theme";

// expo-linear-gradient measures itself and draws twice, which a gradient from top to bottom does not need.
const Gradient = ({ name, style, ...props }) => <View style={[style, fills[name]]} {...props} />;

const fills = StyleSheet.create(
  Object.fromEntries(
    Object.entries(gradients).map(([name, stops]) => [
      name,
      { backgroundImage: `linear-gradient(${stops})` },
    ]),
  ),
);

export default Gradient;
