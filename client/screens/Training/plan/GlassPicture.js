import { DrinkPicture } from "../../../components";

const VESSEL_UP_TO_ML = [
  ["espresso", 100],
  ["cup", 180],
  ["glass", 280],
  ["mug", 450],
  ["bottle", Infinity],
];

/** A vessel that suits the size. */
const GlassPicture = ({ amountMl, size }) => {
  const [vessel] = VESSEL_UP_TO_ML.find(([, mostMl]) => amountMl <= mostMl);
  return <DrinkPicture drink={{ category: "water", vessel }} size={size} />;
};

export default GlassPicture;
