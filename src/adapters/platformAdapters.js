import { Platform } from "react-native";

/** @typedef {(listener: Function) => () => void} Subscribe Returns the function that unsubscribes. */

/**
 * The app's interface to its platform. An entry point passes it to `createRuntime`; the dev entry and the
 * tests replace individual fields with stand-ins.
 * @typedef {object} Adapters
 *
 * @property {string} [serverUrl] The page's origin in a browser, and the preset address on a phone.
 * @property {boolean} canChangeServer Whether the member can enter another server's address.
 * @property {string} appVersion
 * @property {"phone" | "desktop" | "web"} deviceKind
 * @property {import("../utils/logToConsole").LogError} logError
 * @property {() => string} createId Returns a random UUID.
 * @property {import("../sync/timers").Scheduler} scheduler
 * @property {object} storage AsyncStorage's `getItem`, `setItem`, `removeItem` and `getAllKeys`.
 * @property {object} secureStorage `getItem`, `setItem` and `removeItem`. A phone encrypts the values.
 * @property {import("../runtime").InstanceLock} instanceLock
 * @property {{ subscribe: Subscribe }} network Reports that the device has joined a network.
 * @property {{ isForeground: () => boolean, subscribe: Subscribe }} appVisibility
 * @property {{ getInitialUrl: () => ?string, clearInitialUrl: () => void, subscribe: Subscribe }} links
 * @property {() => { locale?: string, uses24HourClock: ?boolean }} getTimeSettings
 * @property {(file: { name: string, mimeType: string, text: string }) => Promise<void>} exportFile
 *
 * @property {object} notifier The async functions `post(notification, prefs)`, `dismiss(id)` and `dismissAll()`.
 * @property {{ subscribe: Subscribe }} notificationResponses Reports each `NotificationResponse`.
 * @property {import("../alerts/restrictionMonitor").AlertRestrictions} alertRestrictions
 * @property {{ playTone: (tone: string) => void, playVibration: (vibration: string) => void }} alertPreview
 *
 * @property {boolean} [isHttpAllowed] Android only. Whether the server's address may use plain HTTP.
 * @property {string} [systemDeviceId] Android only. It is the same after a reinstallation.
 * @property {?import("../../modules/watch-bridge/bridges").WatchBridge} watchBridge Null in a browser and in
 *   Expo Go.
 * @property {?{ startService: (statusText: string) => void, stopService: () => void }} backgroundService Null
 *   in a browser and in Expo Go.
 *
 * @property {?(title: string) => void} setWindowTitle Null on Android.
 * @property {"android" | "ios" | "computer"} [browserPlatform] Browser only, as are the fields below.
 * @property {typeof import("./browser/browserKeyboard").browserKeyboard} [keyboard]
 * @property {typeof import("./browser/browserPage").browserPage} [page]
 * @property {ReturnType<typeof import("./browser/webExport").createWebExport>} [webExport]
 */

// With `require`, each bundle loads only its own platform's packages; some act as soon as they are imported.
export const createPlatformAdapters =
  Platform.OS === "web"
    ? require("./browser/browserAdapters").createBrowserAdapters
    : require("./android/androidAdapters").createAndroidAdapters;
