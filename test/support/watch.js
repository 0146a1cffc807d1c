import { setImmediate as flushPromises } from "node:timers/promises";
import { SECOND_MS } from "../../src/constants/durations";
import { createFakeWatch } from "../fakes/fakeWatch";
import { registerCleanup } from "./cleanup";
import { startDevice } from "./device";
import { waitUntil } from "./waitUntil";

/**
 * Starts a phone with a paired watch whose app is open, both without a screen. `watchOptions` are those of
 * `createFakeWatch`, and the others those of `startDevice`.
 */
export const startPhoneAndWatch = async (server, { watchOptions, ...deviceOptions } = {}) => {
  const fakeWatch = createFakeWatch(watchOptions);
  const phone = await startDevice(server, { watchBridge: fakeWatch.watchBridge, ...deviceOptions });
  registerCleanup(fakeWatch.client.stop);
  await fakeWatch.client.start();

  const watch = {
    ...fakeWatch,
    getResultTexts: () => fakeWatch.getState().results.map(({ text }) => text),
    getAlertTitles: () => fakeWatch.getAlerts().map(({ title }) => title),
    getFailures: () => fakeWatch.getNotifications().filter(({ tag }) => tag.startsWith("failure.")),
    waitForStatus: (status) => waitUntil(() => fakeWatch.getState().status === status),
    waitForRow: (request) =>
      waitUntil(() => fakeWatch.getRows().find(({ clientId }) => clientId === request.clientId)),
    waitForNotification: (expectedTitle) =>
      waitUntil(() => fakeWatch.getNotifications().find(({ title }) => title === expectedTitle)),
  };

  const advanceTime = (durationMs) => {
    phone.scheduler.advanceTime(durationMs);
    watch.scheduler.advanceTime(durationMs);
  };

  return { phone, watch, advanceTime };
};

/** Provider B's devices, with one Waiting request on the watch. */
export const startDevicesWithRequest = async (server, office, requestFields, options) => {
  const request = await office.createRequest(requestFields);
  const devices = await startPhoneAndWatch(server, { member: office.providerB, ...options });
  return { ...devices, request, row: await devices.watch.waitForRow(request) };
};

/** Provider B's devices, with the phone locked and the watch app closed. */
export const startDevicesInBackground = async (server, office, options) => {
  const devices = await startPhoneAndWatch(server, { member: office.providerB, ...options });
  devices.phone.appVisibility.setForeground(false);
  devices.watch.client.stop();
  await flushPromises();
  return devices;
};

/** The same, with the `notification` of one Waiting request on the watch. */
export const startDevicesWithNotification = async (server, office, requestFields, options) => {
  const devices = await startDevicesInBackground(server, office, options);
  const request = await office.createRequest(requestFields);
  const notification = await devices.watch.waitForNotification("Patient seated · Room 2");
  return { ...devices, request, notification };
};

/** Advances the time in steps, so that each retry can start its own timeout. */
export const advanceTimeInSteps = async (advanceTime, durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    await flushPromises();
    advanceTime(SECOND_MS);
  }
  await flushPromises();
};
