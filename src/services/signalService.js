/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @param {Schemas["SignalTypeCreate"]} fields */
export const createSignal = (httpClient, fields) => httpClient.post("/signals", fields);

/** @param {Schemas["SignalTypeUpdate"]} changes */
export const updateSignal = (httpClient, signalId, changes) =>
  httpClient.patch(`/signals/${signalId}`, changes);

/** Resolves to the archived signal when it is in use, and to an empty body when it was deleted. */
export const deleteSignal = (httpClient, signalId) => httpClient.delete(`/signals/${signalId}`);
