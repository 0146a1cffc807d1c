import { createApiMember } from "./office";

/** Sets up the computer of `room` from a spare session of the admin, and resolves to it as a member. */
export const createRoomComputer = async (server, office, room = office.room) => {
  const { httpClient } = createApiMember(server, await office.admin.createSession());
  return createApiMember(server, await httpClient.post(`/rooms/${room.id}/computer`));
};
