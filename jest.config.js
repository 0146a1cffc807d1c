const babelOptions = {
  // The `caller` of Metro's Android bundle. Hermes needs fewer transforms than the default engine.
  caller: { name: "metro", bundler: "jest", platform: "android", engine: "hermes" },
  configFile: require.resolve("./test/babel.config.js"),
  babelrc: false,
};

module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  globalSetup: "<rootDir>/test/support/startWorkerServers.js",
  globalTeardown: "<rootDir>/test/support/stopWorkerServers.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeMocks.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
  // Each look-up of a global is slow in Jest's sandbox. These become local variables of each module.
  sandboxInjectedGlobals: ["Array", "JSON", "Map", "Math", "Object", "Set"],
  transform: { "\\.[jt]sx?$": ["babel-jest", babelOptions] },
  moduleNameMapper: {
    // The builds for Node, which reach a real server; Jest has no native networking module.
    "^axios$": require.resolve("axios"),
    // Jest resolves the package to its source but these subpaths to its build, a second copy.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler/jest-utils$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils",
  },
  // With an empty Babel cache, the first render also transforms React Native, while two other suites run.
  testTimeout: 300000,
  maxWorkers: "75%",
  // A worker's exit time grows with its heap, and Jest warns of a leak when it exceeds 500 ms.
  workerIdleMemoryLimit: "500MB",
};
