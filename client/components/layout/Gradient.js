import { LinearGradient } from "expo-linear-gradient";
import { gradients } from "../../constants/theme";

/** A view filled with one of the theme's gradients, from top to bottom. */
const Gradient = ({ name, ...props }) => <LinearGradient colors={gradients[name]} {...props} />;

export default Gradient;
