import { Platform } from "react-native";

// With `require`, each bundle loads only its own platform's packages; some act as soon as they are imported.
export const createPlatformAdapters =
  Platform.OS === "web"
    ? require("./browser/browserAdapters").createBrowserAdapters
    : require("./android/androidAdapters").createAndroidAdapters;
