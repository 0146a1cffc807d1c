const fs = require("node:fs/promises");
const path = require("node:path");
const { CodeGenerator, withAppBuildGradle, withDangerousMod } = require("expo/config-plugins");

/** Writes `files`, contents by path relative to the generated `android/` directory. */
const withAndroidFiles = (config, files) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const [relativePath, contents] of Object.entries(files)) {
        const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
        await fs.mkdir(path.dirname(filePath), { recursive: true });
        await fs.writeFile(filePath, contents);
      }
      return modConfig;
    },
  ]);

/** Adds `source` after the `android` block of `app/build.gradle`, replacing an earlier block with `tag`. */
const withGradleBlock = (config, { tag, source }) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      tag,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

module.exports = { withAndroidFiles, withGradleBlock };
