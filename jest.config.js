module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  globalSetup: "<rootDir>/test/support/startWorkerServers.js",
  globalTeardown: "<rootDir>/test/support/stopWorkerServers.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeMocks.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
  moduleNameMapper: {
    // The builds for Node, which reach a real server; Jest has no native networking module.
    "^axios$": require.resolve("axios"),
    // Jest resolves the package to its source but these subpaths to its build, a second copy.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler/jest-utils$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils",
  },
  // A file's first render also loads and transforms React Native.
  testTimeout: 120000,
  maxWorkers: "75%",
  // A worker's exit time grows with its heap, and Jest warns of a leak when it exceeds 500 ms.
  workerIdleMemoryLimit: "500MB",
};
