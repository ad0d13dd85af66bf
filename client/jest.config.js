const UNCOMPILED_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|marked";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
});

// Set before the workers start, as a running test cannot change its zone.
process.env.TZ = "Europe/Berlin";

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/testing/startServer.js",
  globalTeardown: "<rootDir>/testing/stopServer.js",
  testTimeout: 120_000,
};
