import { MINUTE_MS } from "../../../src/constants/durations";
import { LONG_NAME, LONG_NOTE, LONG_ROOM_NAME } from "./sampleOffice";

// Each function takes the result of `createSampleOffice`.

/** Creates three requests for Dr. Haddad: a late one, one that was passed on and is nearly late, and a new one. */
export const createProviderRequests = async (office) => {
  const signal = "Ready for check";
  await office.createRequest({ signal, roomId: office.otherRoom.id, queuedSeconds: 785 });
  const passedRequest = await office.createRequest({
    signal,
    target: office.admin.target,
    queuedSeconds: 432,
  });
  await office.admin.postTransition(passedRequest, "reassign", office.providerB.target);
  await office.createRequest({ queuedSeconds: 151 });
};

/** Creates two requests for a Busy provider, one for a disconnected provider, and a timed one. */
export const createOfficeRequests = async (office) => {
  const { admin, providerB, providerC } = office;
  const signal = "Ready for check";
  await office.createRequest({ signal, sender: admin, roomId: office.otherRoom.id, queuedSeconds: 785 });
  const deliveredRequest = await office.createRequest({ signal, queuedSeconds: 432 });
  await providerB.httpClient.post(`/requests/${deliveredRequest.id}/receipt`);

  await providerC.disconnect();
  const { createdAt } = await office.createRequest({ roomId: office.otherRoom.id, target: providerC.target });
  const busyUntil = new Date(Date.parse(createdAt) + 15 * MINUTE_MS);
  await providerB.httpClient.patch("/members/me", { available: false, busyUntil });

  const timedSignal = await admin.httpClient.post("/signals", {
    label: "Numbing",
    icon: "water",
    colour: "#AD1457",
    urgency: 2,
    alertDelayMinutes: 5,
  });
  await office.createRequest({ signalTypeId: timedSignal.id, target: admin.target, queuedSeconds: 40 });
};

/** Creates a late request for Dr. Haddad whose room, sender, target and note have the maximum length. */
export const createLongRequest = async (office) => {
  const { httpClient } = office.admin;
  await httpClient.patch(`/rooms/${office.room.id}`, { name: LONG_ROOM_NAME, locationHint: LONG_ROOM_NAME });
  for (const { id } of [office.staff, office.providerB]) {
    await httpClient.patch(`/members/${id}`, { displayName: LONG_NAME });
  }
  await office.createRequest({ note: LONG_NOTE, queuedSeconds: 4000 });
};
