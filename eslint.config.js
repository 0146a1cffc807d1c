const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["adapters"],
  ["alerts", "watchRelay"],
  ["sync"],
  ["services", "pastedLists"],
  ["watchProtocol"],
  ["domain"],
  ["utils", "constants"],
];
const WATCH_SAFE_DIRECTORIES = ["watchProtocol", "domain", "utils", "constants"];
const LOCKED_PHONE_DIRECTORIES = ["alerts", "watchRelay", "sync", "services"];

const toSourcePaths = (directories) => directories.map((directory) => `src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

const zones = [
  ...layerZones,
  { target: ["src/screens", "src/components", "src/navigation"], from: ["src/services", "src/sync"] },
  { target: ["src", "watch", "modules", "plugins", "App.js", "index.js"], from: ["dev", "test"] },
  { target: "dev", from: "test" },
  { target: "src", from: "watch" },
  { target: "watch", from: "src", except: WATCH_SAFE_DIRECTORIES },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "watch/android", "server", "src/services/apiSchema.d.ts"]),
  expoConfig,
  {
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: toSourcePaths(LOCKED_PHONE_DIRECTORIES).map((path) => `${path}/**`),
    rules: {
      "no-restricted-globals": [
        "error",
        ...["setTimeout", "setInterval", "requestAnimationFrame"].map((name) => ({
          name,
          message: "Global timers stop on a locked phone; use the scheduler.",
        })),
      ],
      "no-restricted-imports": ["error", "react", "react-native"],
    },
  },
  {
    files: ["watch/**", ...toSourcePaths(WATCH_SAFE_DIRECTORIES).map((path) => `${path}/**`)],
    rules: { "import/no-extraneous-dependencies": ["error", { packageDir: "watch" }] },
  },
  {
    files: ["**/*.config.js", "**/plugins/**", "dev/start.js", "scripts/**", "test/**", ".ci/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter, even an empty one.
    files: ["test/e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["test/**"],
    ignores: ["test/e2e/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
  },
]);
