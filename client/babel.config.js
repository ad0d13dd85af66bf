// Tests are left out, since the testing library sets its hooks as it is imported.
const EAGER = /node_modules|\.test\.js$|[\\/]testing[\\/]\w+\.js$/;
// These declare that they have no side effects, and Home needs only a part of each.
const LAZY_PACKAGES =
  /node_modules.(react-native-web|@react-navigation.(stack|elements|bottom-tabs|native)|@tanstack)[\\/]/;

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Our own modules are evaluated when they are first used, those behind components/index.js too.
    overrides: [
      {
        test: (file) => Boolean(file) && (!EAGER.test(file) || LAZY_PACKAGES.test(file)),
        presets: [["babel-preset-expo", { lazyImports: () => true }]],
      },
    ],
  };
};
