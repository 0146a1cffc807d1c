import { createOffice } from "../../support/office";

export const SAMPLE_MEMBERS = [
  { displayName: "Dr. Okafor", role: "admin", isProvider: true },
  { displayName: "Jordan", role: "staff" },
  { displayName: "Dr. Haddad", role: "provider" },
  { displayName: "Dr. Lindqvist", role: "provider" },
  { displayName: "Maya", role: "staff" },
];

export const LONG_NAME = "Dr. Wilhelmina Featherstonehaugh-Cholmondeley of Oral Health";
export const LONG_ROOM_NAME = "Paediatric Sedation and Recovery Suite on the Second Floor B";
export const LONG_NOTE =
  "Polish is finished and the fluoride tray is ready, but there is one question about the night guard before we book the next visit. Thank you!";

/** An office with believable names, for the screenshots. Its fields are those of `createOffice`. */
export const createSampleOffice = async (server, officeFields) => {
  const office = await createOffice(server, {
    name: "Maple Street Dental",
    members: SAMPLE_MEMBERS,
    ...officeFields,
  });
  const { httpClient } = office.admin;
  const hygieneRoom = await httpClient.post("/rooms", { name: "Hygiene 1", locationHint: "By reception" });
  await httpClient.post("/rooms", { name: "Consult", locationHint: "Upstairs" });
  await httpClient.post("/rooms", { name: "Room 10", locationHint: "Upstairs" });
  await httpClient.patch(`/rooms/${office.otherRoom.id}`, { locationHint: "Back hall" });
  await httpClient.post("/signals", { label: "X-rays ready", icon: "scan", colour: "#5E35B1", urgency: 2 });

  /** Jordan sends three requests that reach Dr. Okafor, who acknowledges the last. */
  const fillQueue = async () => {
    const { target } = office.admin;
    await office.createRequest({ signal: "Urgent", roomId: office.otherRoom.id, target, queuedSeconds: 42 });
    const offeredRequest = await office.createRequest({
      signal: "Ready for check",
      roomId: hygieneRoom.id,
      note: "Polish finished, one question for you",
      target: office.nextTarget,
      queuedSeconds: 378,
    });
    await httpClient.post(`/requests/${offeredRequest.id}/receipt`);
    await office.admin.postTransition(await office.createRequest({ target, queuedSeconds: 125 }), "ack");
  };

  return { ...office, fillQueue };
};
