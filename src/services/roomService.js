/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @param {Schemas["RoomCreate"]} fields */
export const createRoom = (httpClient, fields) => httpClient.post("/rooms", fields);

/** @param {Schemas["RoomUpdate"]} changes */
export const updateRoom = (httpClient, roomId, changes) => httpClient.patch(`/rooms/${roomId}`, changes);

/** Resolves to the archived room when it is in use, and to an empty body when it was deleted. */
export const deleteRoom = (httpClient, roomId) => httpClient.delete(`/rooms/${roomId}`);
