import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { network } from "../network";
import { timerScheduler } from "../timerScheduler";
import { browserLinks } from "./browserLinks";
import { createBrowserSound } from "./browserSound";

/** A page always talks to the server that served it. */
export const createBrowserAdapters = () => ({
  serverUrl: window.location.origin,
  deviceKind: window.matchMedia("(display-mode: standalone)").matches ? "desktop" : "web",
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  scheduler: timerScheduler,
  createId: randomUUID,
  network,
  watchBridge: null,
  links: browserLinks,
  alertPreview: { playTone: createBrowserSound().playTone, playVibration: () => {} },
});
