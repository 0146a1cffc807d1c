/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @param {Schemas["GroupCreate"]} fields */
export const createGroup = (httpClient, fields) => httpClient.post("/groups", fields);

/** @param {Schemas["GroupUpdate"]} changes */
export const updateGroup = (httpClient, groupId, changes) => httpClient.patch(`/groups/${groupId}`, changes);

/** Resolves to the archived group when it is in use, and to an empty body when it was deleted. */
export const deleteGroup = (httpClient, groupId) => httpClient.delete(`/groups/${groupId}`);
