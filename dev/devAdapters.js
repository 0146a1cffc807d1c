import Constants from "expo-constants";
import { Platform } from "react-native";
import { createPlatformAdapters } from "../src/adapters/platformAdapters";
import { uncontendedLock } from "../src/adapters/uncontendedLock";
import { logToConsole } from "../src/utils/logToConsole";

// Session storage belongs to one tab, so each tab can be a different member.
const tabStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const getServerUrl = (host) => `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

/** The dev server runs on the machine that serves the bundle. */
export const createDevAdapters = () => {
  if (Platform.OS !== "web") {
    const [host] = Constants.expoConfig.hostUri.split(":");
    const adapters = createPlatformAdapters({ serverUrl: getServerUrl(host), logError: logToConsole });
    // The dev server's links name Expo's port, which does not serve the API.
    return { ...adapters, canChangeServer: false };
  }
  return {
    ...createPlatformAdapters({ logError: logToConsole }),
    serverUrl: getServerUrl(window.location.hostname),
    storage: tabStorage,
    secureStorage: tabStorage,
    instanceLock: uncontendedLock,
  };
};
