const path = require("node:path");
const { withGradleBlock } = require("./androidProject");

/**
 * Declares the bundle task's missing inputs, so that Gradle never packages stale JavaScript. React Native's
 * own inputs exclude every directory named `android`, JSON files, assets, and files outside the app's root.
 * @param {string} options.repositoryPath The repository's root, relative to the app's root.
 */
const withBundleInputs = (config, { repositoryPath }) =>
  withGradleBlock(config, {
    tag: "bundle-inputs",
    source: `tasks.matching { it.name ==~ /createBundle.*JsAndAssets/ }.configureEach {
    inputs.files(fileTree(rootProject.file("${path.posix.join("..", repositoryPath)}")) {
        include "src/**", "modules/*/*.js", "modules/*/*.json", "package.json", "package-lock.json"
    })
    inputs.property("serverUrl", System.getenv("EXPO_PUBLIC_SERVER_URL") ?: "")
}`,
  });

module.exports = withBundleInputs;
