import { setImmediate as flushPromises } from "node:timers/promises";
import { startDevice } from "../support/device";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

// The fake adapters do no I/O, so `flushPromises` completes every post for the device's current state.

export const findNotification = (device, id) =>
  device.notifier.listVisible().find((notification) => notification.id === id);

export const waitForNotification = (device, id) => waitUntil(() => findNotification(device, id));

/** Resolves to `request` when `device` has received that version of it and has updated its notifications. */
export const waitForRequestVersion = async (device, request) => {
  await waitUntil(() => device.findRequest(request)?.version >= request.version);
  await flushPromises();
  return request;
};

/** Creates an office and Provider B's phone. `receiveRequest` sends a request and waits for the phone to have it. */
export const startLockedPhone = async (server) => {
  const office = await createOffice(server);
  const phone = await startDevice(server, { member: office.providerB });
  phone.appVisibility.setForeground(false);
  const receiveRequest = async (fields) => waitForRequestVersion(phone, await office.createRequest(fields));
  return { office, phone, receiveRequest };
};

export const pressButton = (device, { clientId }, action, fields) =>
  device.notificationResponses.emit({
    memberId: device.getSession().memberId,
    requestClientId: clientId,
    action,
    pressedAt: device.scheduler.getTime(),
    ...fields,
  });

/** Returns a function that lists the `deliveryKind` of each receipt that `device` has started to send. */
export const recordReceipts = (device) => {
  const post = jest.spyOn(device.getSession().httpClient, "post");
  return () =>
    post.mock.calls.filter(([path]) => path.endsWith("/receipt")).map(([, body]) => body.deliveryKind);
};
