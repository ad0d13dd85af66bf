import { inkOn, isColour, readableOn, shadeOf } from "@drinking-habit/core/services/contrast";
import { colors, gradients } from "../../constants/theme";

// Above the minimum, since a dark brand colour that only just passes looks dull at night.
const ACCENT_CONTRAST = 7;

/** The page's colours for any brand colour, or none: `ink` reads on `ground` and `shade`, `accent` on our cards. */
export const brandOf = ({ brandColor }) => {
  const isBranded = isColour(brandColor);
  const ground = isBranded ? brandColor : gradients.hero[0];
  return {
    ground,
    shade: shadeOf(ground),
    ink: inkOn(ground),
    accent: isBranded ? readableOn(colors.card, ground, ACCENT_CONTRAST) : colors.accentLight,
    onPaper: readableOn(colors.paper, ground),
  };
};
