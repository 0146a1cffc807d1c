// Each of these packages declares `"sideEffects": false`, so the order of its imports does not matter.
const SIDE_EFFECT_FREE_PACKAGES = [
  "@react-navigation/bottom-tabs",
  "@react-navigation/elements",
  "@react-navigation/native",
  "@react-navigation/stack",
  "react-native-paper",
];

// This module only re-exports all of Zod's locales.
const ZOD_LOCALES_PATH = "zod/v4/locales/index.js";

const LAZY_PATHS = [...SIDE_EFFECT_FREE_PACKAGES.map((name) => `${name}/`), ZOD_LOCALES_PATH];

/** The other modules in `node_modules` may depend on the order of their imports. */
const hasLazyImports = (filePath = "") => {
  const posixPath = filePath.replaceAll("\\", "/");
  return (
    !posixPath.includes("node_modules") ||
    LAZY_PATHS.some((path) => posixPath.includes(`node_modules/${path}`))
  );
};

// Metro's `inlineRequires` defers only named imports. This defers default imports and re-exports too.
const LAZY_IMPORTS_OVERRIDE = {
  test: hasLazyImports,
  presets: [["babel-preset-expo", { disableImportExportTransform: false, lazyImports: () => true }]],
};

module.exports = (api) => {
  const isMetro = api.caller((caller) => caller?.name === "metro");
  return { presets: ["babel-preset-expo"], overrides: isMetro ? [LAZY_IMPORTS_OVERRIDE] : [] };
};
