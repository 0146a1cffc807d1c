/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["InviteResponse"][]>} */
export const listInvites = (httpClient) => httpClient.get("/invites");

/** @returns {Promise<Schemas["IssuedInviteResponse"]>} */
export const createInvite = (httpClient, { email, role }) => httpClient.post("/invites", { email, role });

/** @returns {Promise<Schemas["IssuedInviteResponse"]>} */
export const resendInvite = (httpClient, inviteId) => httpClient.post(`/invites/${inviteId}/resend`);

export const revokeInvite = (httpClient, inviteId) => httpClient.delete(`/invites/${inviteId}`);
