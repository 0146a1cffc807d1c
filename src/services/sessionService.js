/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["InvitePreviewResponse"]>} */
export const lookUpInvite = (httpClient, token) => httpClient.post("/invites/lookup", { token });

export const requestActivationCode = (httpClient, { token, email, displayName }) =>
  httpClient.post("/activate", { token, email, displayName });

export const requestSignInCode = (httpClient, { email }) => httpClient.post("/sign-in", { email });

/** @returns {Promise<Schemas["SessionResponse"]>} */
export const verifyCode = (httpClient, { email, code, clientId, deviceId }) =>
  httpClient.post("/verify", { email, code, clientId, deviceId });

export const revokeSession = (httpClient) => httpClient.post("/sign-out");

export const revokeOtherSessions = (httpClient) => httpClient.post("/sign-out-others");
