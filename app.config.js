const unusedPermissions = require("./plugins/unusedPermissions");
const application = require("./src/constants/application.json");

const TONES = ["chime", "bell", "marimba", "ping", "urgent"];
const BRAND_COLOR = "#1976D2";

module.exports = {
  name: application.name,
  slug: "roomcue",
  scheme: application.scheme,
  version: require("./package.json").version,
  platforms: ["android", "web"],
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./src/assets/icon.png",
  android: {
    package: application.androidPackage,
    allowBackup: false,
    permissions: [
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_SPECIAL_USE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
      "VIBRATE",
      "WAKE_LOCK",
    ].map((name) => `android.permission.${name}`),
    blockedPermissions: unusedPermissions,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { favicon: "./src/assets/favicon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./src/assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    "expo-secure-store",
    [
      "expo-notifications",
      {
        icon: "./src/assets/notification-icon.png",
        color: BRAND_COLOR,
        sounds: TONES.map((tone) => `./src/assets/tones/${tone}.wav`),
      },
    ],
    "./plugins/withBackgroundService",
    ["./plugins/withBundleInputs", { repositoryPath: "." }],
    "./plugins/withNetworkSecurity",
    "./plugins/withReleaseSigning",
    "./plugins/withStaleLinkRemoval",
    ["./modules/watch-bridge/plugins/withWatchBridge", { device: "phone" }],
  ],
};
