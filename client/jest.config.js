const UNCOMPILED_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|marked|ical.js|@leeoniya";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
});

// Set before the workers start, as a running test cannot change its zone.
process.env.TZ = "Europe/Berlin";
// Expo's fetch is native code. This leaves Node's in its place, which reaches the real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/testing/startServer.js",
  globalTeardown: "<rootDir>/testing/stopServer.js",
  testTimeout: 600_000,
};
