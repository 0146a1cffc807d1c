import { Platform } from "react-native";
import { createAndroidAdapters } from "./android/androidAdapters";
import { createBrowserAdapters } from "./browser/browserAdapters";

export const createPlatformAdapters = Platform.OS === "web" ? createBrowserAdapters : createAndroidAdapters;
