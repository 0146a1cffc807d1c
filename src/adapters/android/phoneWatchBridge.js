import { watchBridgeModule } from "../../../modules/watch-bridge";
import { createBridgeToWatch } from "../../../modules/watch-bridge/bridges";

/** Returns null without the native module, as in Expo Go. */
export const createPhoneWatchBridge = () => watchBridgeModule && createBridgeToWatch(watchBridgeModule);
