// These modules only re-export: all of Paper's components, and all of Zod's locales.
const INDEX_MODULE_PATTERNS = [
  /react-native-paper[\\/](src|lib[\\/]module)[\\/]index\./,
  /zod[\\/]v4[\\/]locales[\\/]index\.js/,
];

/** The other modules in `node_modules` may depend on the order of their imports. */
const hasLazyImports = (filePath = "") =>
  !filePath.includes("node_modules") || INDEX_MODULE_PATTERNS.some((pattern) => pattern.test(filePath));

// Metro's `inlineRequires` defers only named imports. This defers default imports and re-exports too.
const LAZY_IMPORTS_OVERRIDE = {
  test: hasLazyImports,
  presets: [["babel-preset-expo", { disableImportExportTransform: false, lazyImports: () => true }]],
};

module.exports = (api) => {
  const isMetro = api.caller((caller) => caller?.name === "metro");
  return { presets: ["babel-preset-expo"], overrides: isMetro ? [LAZY_IMPORTS_OVERRIDE] : [] };
};
