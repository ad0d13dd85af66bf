/** Drink pictures: each liquid, and the lighter tone of its surface. */
export const liquids = {
  water: ["#4DB8F0", "#B5E5FC"],
  lemon: ["#DDE58A", "#F7FAD2"],
  yellow: ["#F7D23E", "#FDF0A6"],
  gold: ["#E9AE2B", "#FFF3D1"],
  orange: ["#F98A24", "#FEC98A"],
  amber: ["#C26A1D", "#F0BC7A"],
  pink: ["#F58BAE", "#FDD0DF"],
  red: ["#C9294A", "#F2879A"],
  purple: ["#803AA8", "#C595E3"],
  green: ["#8CC152", "#D2EBA9"],
  brown: ["#7D4724", "#C8935F"],
  dark: ["#4A2418", "#B58662"],
  latte: ["#C49A6C", "#F6E8D3"],
  white: ["#E9E4D8", "#FFFFFF"],
};

export const glass = { body: "rgba(186,214,245,0.13)", line: "#C3D3E8" };
