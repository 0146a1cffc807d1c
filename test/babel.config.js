const path = require("node:path");

// Some modules in test/ register Jest hooks. The others can handle the failure of an HTTP call after a test
// file has ended, when Jest no longer allows an import.
const EAGER_DIRECTORIES = [
  "test",
  "src/alerts",
  "src/domain",
  "src/services",
  "src/sync",
  "src/utils",
  "src/watchProtocol",
  "src/watchRelay",
];

// Jest loads every module again for each test file. With `lazyImports`, as with Metro's `inlineRequires`, it
// loads only those that the file uses.
module.exports = {
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
  overrides: [
    {
      include: EAGER_DIRECTORIES.map((directory) => path.join(__dirname, "..", directory)),
      presets: ["babel-preset-expo"],
    },
  ],
};
