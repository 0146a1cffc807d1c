/** Resolves to the `storageState` of a browser in which `member` is signed in at `origin`, with a new session. */
export const createStorageState = async (origin, member) => {
  const { sessionToken } = await member.createSession();
  const credentials = {
    name: "roomcue.credentials",
    value: JSON.stringify({ sessionToken, memberId: member.id }),
  };
  return { cookies: [], origins: [{ origin, localStorage: [credentials] }] };
};
