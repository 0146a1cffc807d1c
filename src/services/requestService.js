/** Without `since` the reply is a snapshot. */
export const getRequests = (httpClient, since) => httpClient.get("/requests", { params: { since } });

export const getRequest = (httpClient, requestId) => httpClient.get(`/requests/${requestId}`);

export const getSendHistory = (httpClient) => httpClient.get("/requests/recent");

export const createRequest = (httpClient, body) => httpClient.post("/requests", body);

export const postTransition = (httpClient, requestId, { clientId, action }) =>
  httpClient.post(`/requests/${requestId}/transition`, { clientId, action });

export const postReceipt = (httpClient, requestId) => httpClient.post(`/requests/${requestId}/receipt`);
