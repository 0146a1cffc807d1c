// Jest loads every module again for each test file. With `lazyImports`, as with Metro's `inlineRequires`, it
// loads only those that the file uses. Imports in test/ stay eager, because some register Jest hooks.
module.exports = {
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
  overrides: [{ include: __dirname, presets: ["babel-preset-expo"] }],
};
