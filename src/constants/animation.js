import { Platform } from "react-native";

/** The value for `useNativeDriver`. A browser has no such driver, and warns when an animation asks for it. */
export const HAS_NATIVE_DRIVER = Platform.OS !== "web";
