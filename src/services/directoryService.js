/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/**
 * Returns the office with its members, rooms, groups and signals.
 * @returns {Promise<Schemas["DirectoryResponse"]>}
 */
export const getDirectory = (httpClient) => httpClient.get("/directory");
