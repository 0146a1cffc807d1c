/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/**
 * A `roomId` takes precedence, and also creates or reactivates the room's computer.
 * @returns {Promise<Schemas["PairingCodeResponse"]>}
 */
export const createPairingCode = (httpClient, { memberId, roomId }) =>
  httpClient.post(roomId ? `/rooms/${roomId}/pairing-code` : `/members/${memberId}/pairing-code`);

/** @returns {Promise<Schemas["SessionResponse"]>} */
export const pairDevice = (httpClient, { code, clientId, deviceId }) =>
  httpClient.post("/pair", { code, clientId, deviceId });
