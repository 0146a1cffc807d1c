import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import packageJson from "../../../package.json";
import { timerScheduler } from "../../utils/timerScheduler";
import { appVisibility } from "../appVisibility";
import { network } from "../network";
import { browserKeyboard } from "./browserKeyboard";
import { browserLinks } from "./browserLinks";
import { createBrowserNotifier } from "./browserNotifier";
import { browserPage } from "./browserPage";
import { getBrowserPlatform } from "./browserPlatform";
import { createBrowserResponses } from "./browserResponses";
import { createBrowserRestrictions } from "./browserRestrictions";
import { createBrowserSound } from "./browserSound";
import { downloadFile } from "./downloadFile";
import { createTabLock } from "./tabLock";
import { createWebExport } from "./webExport";

// The server's content security policy forbids the `eval` with which Zod compiles its schemas.
z.config({ jitless: true });

const setWindowTitle = (title) => {
  document.title = title;
};

/** A page always talks to the server that served it. */
export const createBrowserAdapters = ({ logError }) => {
  const sound = createBrowserSound(logError);
  return {
    serverUrl: window.location.origin,
    canChangeServer: false,
    appVersion: packageJson.version,
    browserPlatform: getBrowserPlatform(navigator),
    logError,
    deviceKind: window.matchMedia("(display-mode: standalone)").matches ? "desktop" : "web",
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    scheduler: timerScheduler,
    createId: randomUUID,
    network,
    // A browser does not expose the 24-hour setting, and its `Intl` already uses the user's locale.
    getTimeSettings: () => ({ uses24HourClock: null }),
    exportFile: downloadFile,
    watchBridge: null,
    links: browserLinks,
    keyboard: browserKeyboard,
    page: browserPage,
    webExport: createWebExport(logError),
    appVisibility,
    instanceLock: createTabLock(logError),
    notifier: createBrowserNotifier(sound),
    notificationResponses: createBrowserResponses(logError),
    alertRestrictions: createBrowserRestrictions(sound),
    alertPreview: { playTone: sound.playTone, playVibration: () => {} },
    backgroundService: null,
    setWindowTitle,
  };
};
