import { createGroupTarget } from "../../../src/domain/targets";
import { createOffice } from "../../support/office";
import { SAMPLE_MEMBERS } from "./sampleOffice";

const OTHER_ROOM_NAMES = [
  "Op 3",
  "Op 4",
  "Op 5",
  "Op 6",
  "Op 7",
  "Op 8",
  "Op 9",
  "Op 10",
  "Reception",
  "Sterilization",
];

/** An office with twelve rooms, in `roomsByName`, and six signals. Its other fields are those of `createOffice`. */
export const createDentalOffice = async (server) => {
  const office = await createOffice(server, { name: "Maple Street Dental", members: SAMPLE_MEMBERS });
  const { admin: okafor, staff: jordan, providerB: haddad, providerC: lindqvist } = office;
  const { httpClient } = okafor;

  const rooms = [
    await httpClient.patch(`/rooms/${office.room.id}`, { name: "Op 1", locationHint: null }),
    await httpClient.patch(`/rooms/${office.otherRoom.id}`, { name: "Op 2" }),
  ];
  for (const name of OTHER_ROOM_NAMES) rooms.push(await httpClient.post("/rooms", { name }));
  const roomsByName = Object.fromEntries(rooms.map((room) => [room.name, room]));

  const assistants = await httpClient.post("/groups", {
    name: "Assistants",
    memberIds: [jordan.id, office.members.at(-1).id],
  });
  const numbing = await httpClient.post("/signals", {
    label: "Numbing",
    colour: "#AD1457",
    icon: "water",
    urgency: 2,
    alertDelayMinutes: 5,
  });
  const turnover = await httpClient.post("/signals", {
    label: "Room turnover",
    colour: "#546E7A",
    icon: "sparkles",
    urgency: 1,
    defaultTargetKind: "group",
    defaultTargetGroupId: assistants.id,
  });

  const sendSignal = (roomName, { target }, queuedSeconds, fields) =>
    office.createRequest({
      signal: "Ready for check",
      roomId: roomsByName[roomName].id,
      target,
      queuedSeconds,
      ...fields,
    });

  /** Gives the tiles and the provider lines one sample of each state. */
  const fillRooms = async () => {
    const group = { target: createGroupTarget(assistants.id) };
    await okafor.postTransition(await sendSignal("Op 3", okafor, 900), "done");
    await haddad.postTransition(await sendSignal("Op 1", haddad, 1450, { signal: "Patient seated" }), "ack");
    await okafor.postTransition(await sendSignal("Op 8", okafor, 220, { signal: "Patient seated" }), "ack");
    await sendSignal("Op 2", okafor, 40, { signalTypeId: numbing.id });
    await sendSignal("Op 4", haddad, 785);
    await sendSignal("Op 5", haddad, 432);
    await sendSignal("Op 6", lindqvist, 48, { signal: "Urgent", sender: okafor });
    const deliveredRequest = await sendSignal("Op 7", haddad, 151);
    await haddad.httpClient.post(`/requests/${deliveredRequest.id}/receipt`);
    await sendSignal("Op 7", group, 55, { signalTypeId: turnover.id, sender: okafor });
    await sendSignal("Op 9", group, 75, { signalTypeId: turnover.id, sender: okafor });
    await sendSignal("Reception", okafor, 20, { signal: "Step out first" });
    await haddad.httpClient.patch("/members/me", { available: false });
    await lindqvist.disconnect();
  };

  return { ...office, roomsByName, fillRooms };
};
