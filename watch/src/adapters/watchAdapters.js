import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  Linking,
  PermissionsAndroid,
  Vibration,
} from "react-native";
import { watchBridgeModule } from "../../../modules/watch-bridge";
import { createBridgeToPhone, createWatchDevice } from "../../../modules/watch-bridge/bridges";
import { timerScheduler } from "../../../src/utils/timerScheduler";

const requestNotificationPermission = async () => {
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  // Android shows no dialog after two denials, and none before Wear OS 4.
  if (result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN) await Linking.openSettings();
};

const subscribeToBackButton = (listener) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

export const createWatchAdapters = ({ logError }) => ({
  logError,
  bridge: createBridgeToPhone(watchBridgeModule),
  device: {
    ...createWatchDevice(watchBridgeModule),
    requestNotificationPermission,
    subscribeToBackButton,
    exitApp: () => BackHandler.exitApp(),
    isMotionReduced: () => AccessibilityInfo.isReduceMotionEnabled(),
    vibrate: (pattern) => Vibration.vibrate(pattern),
  },
  scheduler: timerScheduler,
  face: { size: Dimensions.get("screen").width, isRound: watchBridgeModule.isScreenRound() },
});
