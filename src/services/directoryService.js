/** Returns the office with its members, rooms, groups and signals. */
export const getDirectory = (httpClient) => httpClient.get("/directory");
