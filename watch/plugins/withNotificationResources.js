const fs = require("node:fs");
const path = require("node:path");
const { withAndroidFiles } = require("../../plugins/androidProject");

const ASSET_DIRECTORY = path.resolve(__dirname, "../../src/assets");
const RESOURCE_DIRECTORY = "app/src/main/res";

const readAsset = (relativePath) => fs.readFileSync(path.join(ASSET_DIRECTORY, relativePath));

/** Copies the icon and the tones that the bridge's notifications refer to by name. */
const withNotificationResources = (config) => {
  const files = {
    [`${RESOURCE_DIRECTORY}/drawable-xxxhdpi/notification_icon.png`]: readAsset("notification-icon.png"),
  };
  for (const fileName of fs.readdirSync(path.join(ASSET_DIRECTORY, "tones"))) {
    files[`${RESOURCE_DIRECTORY}/raw/${fileName}`] = readAsset(`tones/${fileName}`);
  }
  return withAndroidFiles(config, files);
};

module.exports = withNotificationResources;
