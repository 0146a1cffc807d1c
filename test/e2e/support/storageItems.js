/** Resolves to the `localStorage` items of a browser in which `member` is signed in, with a new session. */
export const createStorageItems = async (member) => {
  const { sessionToken } = await member.createSession();
  return [{ name: "roomcue.credentials", value: JSON.stringify({ sessionToken, memberId: member.id }) }];
};
