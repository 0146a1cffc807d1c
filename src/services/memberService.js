/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["MemberResponse"]>} */
export const updateCurrentMember = (httpClient, changes) => httpClient.patch("/members/me", changes);

/** @returns {Promise<Schemas["MemberResponse"]>} */
export const updateMember = (httpClient, memberId, changes) =>
  httpClient.patch(`/members/${memberId}`, changes);

/** @returns {Promise<Schemas["IssuedAccessResponse"]>} */
export const getIssuedAccess = (httpClient, adminId) => httpClient.get(`/members/${adminId}/issued-access`);
