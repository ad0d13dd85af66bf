const FILES = {
  InterRegular: require("@fontsource/inter/files/inter-latin-400-normal.woff2"),
  InterSemiBold: require("@fontsource/inter/files/inter-latin-600-normal.woff2"),
  InterBold: require("@fontsource/inter/files/inter-latin-700-normal.woff2"),
  InterExtraBold: require("@fontsource/inter/files/inter-latin-800-normal.woff2"),
  feather: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf"),
};

/** Starts the downloads without waiting: browsers swap a font in when it arrives. */
export const loadFonts = async () => {
  for (const [family, url] of Object.entries(FILES)) {
    const face = new FontFace(family, `url("${url}")`, { display: family === "feather" ? "block" : "swap" });
    document.fonts.add(face);
    face.load().catch(() => {});
  }
};
