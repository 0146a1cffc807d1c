const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const REPOSITORY_DIRECTORY = path.dirname(__dirname);

/** Returns the Metro settings that the phone, the web app, the watch and the dev entry share. */
const createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  // The watch and the dev entry import files from outside `projectDirectory`.
  config.watchFolders = [REPOSITORY_DIRECTORY];
  // `inlineRequires` evaluates a module at the first use of one of its exports, which shortens start-up.
  // A module that is needed for its side effects has to be imported without names: `import "name"`.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};

module.exports = createMetroConfig;
