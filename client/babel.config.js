module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Our own modules are evaluated when they are first used, those behind components/index.js too.
    overrides: [
      {
        test: (file) => Boolean(file) && !file.includes("node_modules"),
        presets: [["babel-preset-expo", { lazyImports: () => true }]],
      },
    ],
  };
};
