const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const { withAndroidFiles } = require("../../plugins/androidProject");

// A debug build keeps the permission, because it loads its JavaScript from Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Declares a watch app that needs its phone app and that cannot use the network. */
const withWearManifest = (baseConfig) => {
  const config = withAndroidFiles(baseConfig, { "app/src/release/AndroidManifest.xml": RELEASE_MANIFEST });
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest["uses-feature"] = [
      { $: { "android:name": "android.hardware.type.watch" } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      "com.google.android.wearable.standalone",
      "false",
    );
    return modConfig;
  });
};

module.exports = withWearManifest;
