import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { network } from "../network";
import { timerScheduler } from "../timerScheduler";
import { androidLinks } from "./androidLinks";

const secureStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};

export const createAndroidAdapters = ({ serverUrl }) => {
  if (!serverUrl) throw new Error("serverUrl is empty: set EXPO_PUBLIC_SERVER_URL when building for Android");
  return {
    serverUrl,
    deviceKind: "phone",
    storage: AsyncStorage,
    secureStorage,
    scheduler: timerScheduler,
    createId: randomUUID,
    network,
    links: androidLinks,
  };
};
