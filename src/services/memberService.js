export const updateCurrentMember = (httpClient, changes) => httpClient.patch("/members/me", changes);

export const updateMember = (httpClient, memberId, changes) =>
  httpClient.patch(`/members/${memberId}`, changes);
