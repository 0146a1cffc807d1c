const phoneConfig = require("../app.config");

const { name, version, android } = phoneConfig;
const ICON_PATH = "../src/assets/adaptive-icon.png";
// Many watches run 32-bit code, Google Play requires 64-bit beside it, and an emulator needs x86_64.
const ARCHITECTURES = ["armeabi-v7a", "arm64-v8a", "x86_64"];

module.exports = {
  name,
  slug: "roomcue-watch",
  version,
  platforms: ["android"],
  icon: "../src/assets/icon.png",
  android: {
    // The Wear OS data layer joins only apps that have the same application id.
    package: android.package,
    allowBackup: false,
    adaptiveIcon: { ...android.adaptiveIcon, foregroundImage: ICON_PATH, monochromeImage: ICON_PATH },
    permissions: ["android.permission.POST_NOTIFICATIONS"],
    blockedPermissions: android.blockedPermissions,
  },
  plugins: [
    // API level 30 is Wear OS 3.
    ["expo-build-properties", { android: { minSdkVersion: 30, buildArchs: ARCHITECTURES } }],
    ["../modules/watch-bridge/plugins/withWatchBridge", { device: "watch" }],
    ["../plugins/withBundleInputs", { repositoryPath: ".." }],
    "../plugins/withReleaseSigning",
    "./plugins/withWearManifest",
    "./plugins/withWearTheme",
    "./plugins/withNotificationResources",
    "./plugins/withRotaryInput",
  ],
};
