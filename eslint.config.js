import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const TESTS = ["**/*.test.js", "**/testing/**"];

const hermesLacks = (selector, feature) => ({ selector, message: `Hermes lacks ${feature}.` });
const member = (object, property) => `MemberExpression[object.name="${object}"][property.name="${property}"]`;
const HERMES_BANS = [
  hermesLacks('MemberExpression[property.name="toSorted"]', "toSorted"),
  hermesLacks(member("Object", "groupBy"), "Object.groupBy"),
  hermesLacks(member("Map", "groupBy"), "Map.groupBy"),
  hermesLacks(member("Promise", "withResolvers"), "Promise.withResolvers"),
  hermesLacks(member("AbortSignal", "timeout"), "AbortSignal.timeout"),
  hermesLacks(member("AbortSignal", "any"), "AbortSignal.any"),
  hermesLacks(
    "CallExpression > MemberExpression[property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]",
    "the Set methods",
  ),
  hermesLacks(
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
    "iterator helpers",
  ),
  hermesLacks("Literal[regex.flags=/v/]", "the regex v flag"),
  hermesLacks(
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    "this part of Intl",
  ),
];

const COLOUR_LITERAL = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
  message: "Take colours from constants/theme.",
};

const BARRELS = ["@expo/vector-icons", "@expo-google-fonts/inter", "date-fns", "date-fns/locale"].map(
  (name) => ({
    name,
    message: "This barrel adds megabytes to the bundle. Import the single file.",
  }),
);

const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { paths: BARRELS, patterns }] });

const THROUGH_STATE = {
  group: ["**/storage/**", "**/api/**", "expo-sqlite"],
  message: "Screens reach storage and the network through state/.",
};

// Areas are the folders under screens/, whose names alone start with a capital.
const areaPartsBut = (lent) => ({
  regex: `(\\.\\.|screens)/[A-Z]\\w+/(?!(${lent})$)`,
  caseSensitive: true,
  message: "An area's folder is private. What two areas share belongs in components/.",
});

const NETWORK_GLOBALS = ["fetch", "WebSocket", "XMLHttpRequest"].map((name) => ({
  name,
  message: "Only client/api touches the network.",
}));

export default [
  { ignores: ["dist/", "data/", "client/.expo/", "client/ios/", "client/android/"] },
  js.configs.recommended,
  { rules: { eqeqeq: ["error", "always", { null: "ignore" }], "prefer-const": "error" } },
  { ignores: ["client/**", "core/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["e2e/**"],
    ignores: ["e2e/support/steps.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: 'AwaitExpression > CallExpression[callee.property.name="click"][arguments.length=0]',
          message: "Use tap or press, which keep clear of the double-tap guard.",
        },
      ],
    },
  },
  ...expo.map((config) => ({ ...config, basePath: "client" })),
  {
    files: ["client/**"],
    // Metro resolves the package exports and platform twins that these rules cannot.
    rules: { "import/no-unresolved": "off", "import/namespace": "off" },
  },
  {
    files: [...TESTS, "client/*.config.js", "client/plugins/**"],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS.map((pattern) => `client/${pattern}`), languageOptions: { globals: globals.jest } },
  {
    files: ["core/**"],
    ignores: TESTS,
    languageOptions: { globals: { TextDecoder: "readonly" } },
    rules: {
      "no-restricted-syntax": [
        "error",
        ...HERMES_BANS,
        { selector: member("Date", "now"), message: "Pass the clock in." },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: "Pass the clock in." },
      ],
      ...forbidImports({
        group: ["node:*", "react", "react-*", "expo*", "**/client/**", "**/server/**"],
        message: "core holds pure rules: no I/O and no React.",
      }),
    },
  },
  {
    files: ["client/**"],
    ignores: [...TESTS, "client/constants/**", "client/*.config.js"],
    rules: {
      "no-restricted-syntax": ["error", ...HERMES_BANS, COLOUR_LITERAL],
      "import/named": "error",
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS],
      ...forbidImports(),
    },
  },
  {
    files: ["client/screens/**", "client/navigation/**"],
    ignores: TESTS,
    rules: forbidImports(THROUGH_STATE, areaPartsBut("\\w+Screen")),
  },
  {
    files: ["client/screens/Home/**"],
    ignores: TESTS,
    rules: forbidImports(THROUGH_STATE, areaPartsBut("\\w+Card|use\\w+Prompt")),
  },
  {
    files: ["client/components/**", "client/hooks/**"],
    ignores: TESTS,
    rules: forbidImports(THROUGH_STATE, {
      regex: "\\./(screens|navigation)/",
      message: "Shared parts know no screen.",
    }),
  },
  {
    files: ["client/state/**"],
    ignores: TESTS,
    rules: forbidImports({
      regex: "\\./(screens|navigation|components|hooks)(/|$)",
      message: "state/ sits below the screens.",
    }),
  },
  {
    files: ["server/**"],
    rules: forbidImports({
      group: ["**/scripts/**", "**/client/**"],
      message: "The server stands on core/ alone.",
    }),
  },
  {
    files: ["client/api/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-globals": "off",
      ...forbidImports({
        group: ["**/storage/**", "**/state/**", "**/screens/**", "expo-sqlite"],
        message: "api/ must not see the log, progress or answers, so that it cannot send them.",
      }),
    },
  },
  {
    files: ["client/storage/**"],
    ignores: TESTS,
    rules: forbidImports({
      group: ["**/api/**", "**/state/**", "**/screens/**", "react"],
      message: "storage/ sits below state/ and beside api/.",
    }),
  },
];
