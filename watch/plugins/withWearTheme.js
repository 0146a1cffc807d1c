const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const BLACK = "@android:color/black";
const APP_THEME = AndroidConfig.Styles.getAppThemeGroup();
const SPLASH_THEME = { name: "Theme.App.SplashScreen" };

const STYLE_ITEMS = [
  { parent: APP_THEME, name: "android:windowBackground", value: BLACK },
  // The system's swipe would quit from any screen, so JavaScript handles it.
  { parent: APP_THEME, name: "android:windowSwipeToDismiss", value: "false" },
  { parent: SPLASH_THEME, name: "android:windowBackground", value: BLACK },
];

/** Makes the window black from the first frame. From Wear OS 4 the system draws the app's icon on it. */
const withWearTheme = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const item of STYLE_ITEMS) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        ...item,
      });
    }
    return modConfig;
  });

module.exports = withWearTheme;
