const BRAND_COLOR = "#1976D2";

module.exports = {
  name: "Roomcue",
  slug: "roomcue",
  scheme: "roomcue",
  version: require("./package.json").version,
  platforms: ["android", "web"],
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  android: {
    package: "app.roomcue",
    allowBackup: false,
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
  ],
};
