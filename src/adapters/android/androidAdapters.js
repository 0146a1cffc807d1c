import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAndroidId } from "expo-application";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { backgroundServiceModule } from "../../../modules/background-service";
import packageJson from "../../../package.json";
import { getAndroidTimeSettings } from "../../utils/androidTimeSettings";
import { timerScheduler } from "../../utils/timerScheduler";
import { appVisibility } from "../appVisibility";
import { network } from "../network";
import { uncontendedLock } from "../uncontendedLock";
import { androidLinks } from "./androidLinks";
import { createAndroidNotifier } from "./androidNotifier";
import { createAndroidPreview } from "./androidPreview";
import { createAndroidResponses } from "./androidResponses";
import { createAndroidRestrictions } from "./androidRestrictions";
import { createNativeScheduler } from "./nativeScheduler";
import { createPhoneWatchBridge } from "./phoneWatchBridge";
import { shareFile } from "./shareFile";

const secureStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};

/** The optional `serverUrl` presets the address that the member can change before signing in. */
export const createAndroidAdapters = ({ serverUrl, logError }) => {
  const hasBackgroundService = backgroundServiceModule !== null;
  const scheduler = hasBackgroundService ? createNativeScheduler(backgroundServiceModule) : timerScheduler;
  return {
    serverUrl,
    canChangeServer: true,
    // `plugins/withNetworkSecurity.js` blocks plain HTTP in a release build.
    isHttpAllowed: __DEV__,
    appVersion: packageJson.version,
    // Unlike a stored id, it is the same after a reinstallation.
    systemDeviceId: getAndroidId(),
    logError,
    deviceKind: "phone",
    storage: AsyncStorage,
    secureStorage,
    scheduler,
    createId: randomUUID,
    network,
    getTimeSettings: getAndroidTimeSettings,
    exportFile: shareFile,
    watchBridge: createPhoneWatchBridge(),
    links: androidLinks,
    appVisibility,
    instanceLock: uncontendedLock,
    notifier: createAndroidNotifier({ scheduler, logError }),
    notificationResponses: createAndroidResponses(backgroundServiceModule, { scheduler, logError }),
    alertRestrictions: createAndroidRestrictions(backgroundServiceModule),
    alertPreview: createAndroidPreview(scheduler),
    backgroundService: backgroundServiceModule,
    setWindowTitle: null,
  };
};
