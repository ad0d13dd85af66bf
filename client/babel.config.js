const { readFileSync } = require("node:fs");
const path = require("node:path");

const COMPONENTS = path.join(__dirname, "components");

// Tests are left out, since the testing library sets its hooks as it is imported.
const EAGER = /node_modules|\.test\.js$|[\\/]testing[\\/]\w+\.js$/;
// These declare that they have no side effects, and Home needs only a part of each.
const LAZY_PACKAGES =
  /node_modules.(react-native-web|@react-navigation.(stack|elements|bottom-tabs|native)|@tanstack)[\\/]/;

/** Points imports from components/index.js at each component's own file, or the web's first download would hold all. */
const importComponentsDirectly = ({ template, types }) => {
  const exported = template.statements
    .ast(readFileSync(path.join(COMPONENTS, "index.js"), "utf8"))
    .flatMap(({ specifiers, source }) => specifiers.map((specifier) => ({ ...specifier, source })));

  const importOf = (folder, { imported, local }) => {
    const origin = exported.find((each) => each.exported.name === imported.name);
    if (!origin) throw new Error(`components/index.js has no ${imported.name}.`);
    const file = types.stringLiteral(folder + origin.source.value.slice(1));
    return types.importDeclaration([types.importSpecifier(local, types.cloneNode(origin.local))], file);
  };

  return {
    visitor: {
      Program(program, { filename }) {
        program.node.body = program.node.body.flatMap((node) =>
          types.isImportDeclaration(node) && path.resolve(filename, "..", node.source.value) === COMPONENTS
            ? node.specifiers.map((specifier) => importOf(node.source.value, specifier))
            : node,
        );
        program.scope.crawl();
      },
    },
  };
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    overrides: [
      {
        test: (file) => Boolean(file) && (!EAGER.test(file) || LAZY_PACKAGES.test(file)),
        // A module is evaluated when it is first used.
        presets: [["babel-preset-expo", { lazyImports: () => true }]],
        plugins: [importComponentsDirectly],
      },
    ],
  };
};
