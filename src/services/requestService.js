/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/**
 * Without `since` the response is a snapshot.
 * @returns {Promise<Schemas["QueueResponse"]>}
 */
export const getRequests = (httpClient, since) => httpClient.get("/requests", { params: { since } });

/** @returns {Promise<Schemas["RequestDetailResponse"]>} */
export const getRequest = (httpClient, requestId) => httpClient.get(`/requests/${requestId}`);

/** @returns {Promise<Schemas["RecentSendResponse"][]>} */
export const getSendHistory = (httpClient) => httpClient.get("/requests/recent");

/** @returns {Promise<Schemas["RequestResponse"]>} */
export const createRequest = (httpClient, body) => httpClient.post("/requests", body);

/** @returns {Promise<Schemas["RequestResponse"]>} */
export const postTransition = (httpClient, requestId, body) =>
  httpClient.post(`/requests/${requestId}/transition`, body);

export const postReceipt = (httpClient, requestId, body) =>
  httpClient.post(`/requests/${requestId}/receipt`, body);
