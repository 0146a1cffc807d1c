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
    getNoticeTexts: () => fakeWatch.getState().notices.map(({ text }) => text),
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
