import { createStore } from "zustand/vanilla";
import { createDeviceAlerts } from "./alerts/deviceAlerts";
import { createClient } from "./sync/client";
import { serializeTask } from "./sync/serializeTask";
import { setTimeSettings } from "./utils/time";
import { createWatchRelay } from "./watchRelay/watchRelay";

/**
 * Instances that share storage, as a browser's tabs do, would overwrite each other's outbox, so only the
 * one that holds this lock runs.
 * @typedef {object} InstanceLock
 * @property {(onStatusChange: (status: "held" | "waiting" | "unavailable") => void) => void} request
 * @property {() => void} steal Takes the lock from its holder.
 */

/**
 * Creates the parts of the app that run without React.
 * @param {import("./adapters/platformAdapters").Adapters} adapters
 */
export const createRuntime = (adapters) => {
  const store = createStore(() => ({ lockStatus: null }));
  const client = createClient(adapters);
  const watchRelay = createWatchRelay({ client, adapters });
  const deviceAlerts = createDeviceAlerts({ client, watchRelay, adapters });
  let unsubscribeFromNetwork = null;
  let unsubscribeFromVisibility = null;
  let isRunning = false;

  const handleNetworkChange = () => client.store.getState().session?.reconnect({ hasNetworkChanged: true });

  const applyTimeSettings = () => setTimeSettings(adapters.getTimeSettings());

  const startSubsystems = async () => {
    applyTimeSettings();
    // The user changes the time settings in another app, while this process keeps running.
    unsubscribeFromVisibility = adapters.appVisibility.subscribe(applyTimeSettings);
    unsubscribeFromNetwork = adapters.network.subscribe(handleNetworkChange);
    await client.start();
    await Promise.all([deviceAlerts.start(), watchRelay.start()]);
  };

  const stopSubsystems = async () => {
    unsubscribeFromNetwork();
    unsubscribeFromVisibility();
    // The client does not wait for the others, because the lock's next holder already uses the storage.
    await Promise.all([deviceAlerts.stop(), watchRelay.stop(), client.stop()]);
  };

  const applyLockStatus = serializeTask(async () => {
    const isLockHeld = store.getState().lockStatus === "held";
    if (isLockHeld === isRunning) return;
    isRunning = isLockHeld;
    await (isRunning ? startSubsystems() : stopSubsystems());
  });

  const setLockStatus = (lockStatus) => {
    store.setState({ lockStatus });
    return applyLockStatus();
  };

  const start = () => {
    adapters.instanceLock.request(setLockStatus);
    return applyLockStatus();
  };

  return { adapters, store, client, deviceAlerts, watchRelay, start, stop: () => setLockStatus(null) };
};
