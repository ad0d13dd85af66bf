// Tests are left out, since the testing library sets its hooks as it is imported.
const EAGER = /node_modules|\.test\.js$|[\\/]testing[\\/]\w+\.js$/;

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Our own modules are evaluated when they are first used, those behind components/index.js too.
    overrides: [
      {
        test: (file) => Boolean(file) && !EAGER.test(file),
        presets: [["babel-preset-expo", { lazyImports: () => true }]],
      },
    ],
  };
};
