const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Declares a "service" or a "receiver", replacing one of the same name. `attributes` omit "android:". */
const withManifestComponent = (config, { tagName, attributes, children }) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherComponents = (application[tagName] ?? []).filter(
      ({ $ }) => $["android:name"] !== attributes.name,
    );
    application[tagName] = [
      ...otherComponents,
      { $: AndroidConfig.Manifest.prefixAndroidKeys(attributes), ...children },
    ];
    return modConfig;
  });

module.exports = withManifestComponent;
