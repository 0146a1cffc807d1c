import {
  createBridgeToPhone,
  createBridgeToWatch,
  createWatchDevice,
} from "../../modules/watch-bridge/bridges";
import { createEmitter } from "../../src/utils/emitter";
import { createWatchClient } from "../../watch/src/client/watchClient";
import { createMemoryDataLayer } from "./memoryDataLayer";
import { createMemoryNotifications } from "./memoryNotifications";

/**
 * A watch in this process: the real watch client and the real bridge JavaScript, with stand-ins for the
 * Kotlin and for Wear OS. Hand `watchBridge` to the phone's runtime.
 */
export const createMemoryWatch = ({
  scheduler,
  createId,
  logError,
  transmit,
  vibrate = () => {},
  areNotificationsEnabled = true,
}) => {
  const backButton = createEmitter();
  let isSetUp = false;

  const tray = createMemoryNotifications({
    scheduler,
    sendRequest: (text, timeoutMs) => bridge.sendRequest(text, timeoutMs),
    logError,
    areNotificationsEnabled,
  });
  const dataLayer = createMemoryDataLayer({
    scheduler,
    handlePhoneRequest: tray.handlePhoneRequest,
    transmit,
  });
  const nativeModule = {
    ...dataLayer.watchModule,
    createId,
    isScreenRound: () => true,
    loadIsSetUp: () => isSetUp,
    saveIsSetUp: (value) => (isSetUp = value),
    readSystemState: tray.readSystemState,
    updateMirroring: tray.updateMirroring,
    postNotification: (json) => tray.postLocalNotification(JSON.parse(json)),
    dismissNotification: tray.dismissNotification,
  };
  const bridge = createBridgeToPhone(nativeModule);
  const device = {
    ...createWatchDevice(nativeModule),
    requestNotificationPermission: async () => tray.store.setState({ areNotificationsEnabled: true }),
    subscribeToBackButton: backButton.subscribe,
    exitApp: () => {},
    isMotionReduced: async () => false,
    vibrate,
  };

  return {
    watchBridge: createBridgeToWatch(dataLayer.phoneModule),
    client: createWatchClient({ bridge, device, scheduler, logError }),
    nativeModules: [dataLayer.phoneModule, nativeModule],
    tray,
    sendRequest: bridge.sendRequest,
    setPeerStatus: dataLayer.setPeerStatus,
    rotateCrown: dataLayer.rotateCrown,
    pressBackButton: backButton.emit,
  };
};
