const withManifestComponent = require("./withManifestComponent");

const KOTLIN_PACKAGE = "app.roomcue.backgroundservice";

const createIntentFilter = (...actionNames) => ({
  "intent-filter": [{ action: actionNames.map((name) => ({ $: { "android:name": name } })) }],
});

const SPECIAL_USE_PROPERTY = {
  "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
  "android:value":
    "Keeps a connection to the clinic's own server, which delivers signals without a push service",
};

const COMPONENTS = [
  {
    tagName: "service",
    attributes: {
      name: `${KOTLIN_PACKAGE}.ConnectionService`,
      exported: "false",
      foregroundServiceType: "specialUse",
    },
    children: { property: [{ $: SPECIAL_USE_PROPERTY }] },
  },
  {
    tagName: "receiver",
    attributes: { name: `${KOTLIN_PACKAGE}.WakeUpReceiver`, exported: "false" },
    children: createIntentFilter(
      "android.intent.action.BOOT_COMPLETED",
      "android.intent.action.MY_PACKAGE_REPLACED",
    ),
  },
  {
    // expo-notifications uses the receiver with the highest priority for this action; its own has -1.
    tagName: "receiver",
    attributes: { name: `${KOTLIN_PACKAGE}.NotificationEventReceiver`, exported: "false" },
    children: createIntentFilter("expo.modules.notifications.NOTIFICATION_EVENT"),
  },
];

/** Declares the components of `modules/background-service`. Its permissions are in `app.config.js`. */
const withBackgroundService = (config) => COMPONENTS.reduce(withManifestComponent, config);

module.exports = withBackgroundService;
