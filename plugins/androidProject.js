const fs = require("node:fs/promises");
const path = require("node:path");
const {
  CodeGenerator,
  withAppBuildGradle,
  withDangerousMod,
  withMainActivity,
} = require("expo/config-plugins");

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

/** Returns a mod that inserts `source` at `offset` lines after `anchor`, replacing an earlier block with `tag`. */
const createInsertionMod =
  ({ source, tag, anchor, offset, comment }) =>
  (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      tag,
      anchor,
      offset,
      comment,
    }).contents;
    return modConfig;
  };

/** Adds `source` after the `android` block of `app/build.gradle`. */
const withGradleBlock = (config, { tag, source }) =>
  withAppBuildGradle(
    config,
    createInsertionMod({ source, tag, anchor: /^dependencies \{/, offset: 0, comment: "//" }),
  );

/** Adds Kotlin to `MainActivity`. `options` are those of `createInsertionMod`. */
const withMainActivityBlock = (config, options) => withMainActivity(config, createInsertionMod(options));

module.exports = { withAndroidFiles, withGradleBlock, withMainActivityBlock };
