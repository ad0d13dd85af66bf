import { Platform } from "react-native";

export const colors = {
  night: "#050816",
  card: "#0F1629",
  raised: "#172036",
  hairline: "#1F2937",
  outline: "#64748B",
  text: "#E5E7EB",
  muted: "#9CA3AF",
  accent: "#0EA5E9",
  accentLight: "#38BDF8",
  accentWash: "rgba(14,165,233,0.14)",
  accentHalo: "rgba(14,165,233,0.45)",
  onAccent: "#04121F",
  danger: "#FCA5A5",
  dangerWash: "rgba(248,113,113,0.12)",
  scrim: "rgba(2,4,12,0.72)",
  paper: "#FFFFFF",
  green: "#34D399",
  yellow: "#F59E0B",
  red: "#F87171",
};

export const qualityWash = {
  green: "rgba(52,211,153,0.12)",
  yellow: "rgba(245,158,11,0.12)",
  red: colors.dangerWash,
};

export const gradients = {
  accent: [colors.accentLight, colors.accent],
  hero: ["#102A43", colors.card],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, card: 18, xl: 24 };

// A `button` is a pill of one line, and does not become an oval with more.
export const radius = { control: 14, card: 18, dialog: 20, sheet: 24, button: 28, pill: 999 };

export const size = { touch: 44, column: 560, dialog: 380, tabBar: 68 };

const family = (name) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family("InterRegular"),
  semibold: family("InterSemiBold"),
  bold: family("InterBold"),
  extrabold: family("InterExtraBold"),
};

// Phones scale points with the user's text size; browsers scale only rem.
const scalable = (points) => (Platform.OS === "web" ? `${points / 16}rem` : points);

/** For addresses: a hyphen that a browser adds at a line's end would read as part of them. */
export const unhyphenated = Platform.OS === "web" ? { hyphens: "manual" } : {};

const textStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize: scalable(fontSize),
  lineHeight: scalable(lineHeight),
});

export const type = {
  hero: textStyle(fonts.extrabold, 48, 54),
  figure: textStyle(fonts.extrabold, 28, 34),
  title: textStyle(fonts.bold, 24, 30),
  heading: textStyle(fonts.bold, 18, 24),
  button: textStyle(fonts.bold, 16, 22),
  strong: textStyle(fonts.semibold, 16, 22),
  body: textStyle(fonts.regular, 16, 24),
  label: textStyle(fonts.semibold, 14, 20),
  small: textStyle(fonts.regular, 14, 20),
  caption: textStyle(fonts.regular, 12, 16),
  overline: { ...textStyle(fonts.semibold, 12, 16), letterSpacing: 1.2, textTransform: "uppercase" },
};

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
