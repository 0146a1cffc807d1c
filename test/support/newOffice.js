import { createApiMember } from "./office";

/** Creates an office that has nothing but its first admin, and resolves to that member. */
export const createNewOfficeAdmin = async (server) => {
  const { sessions } = await server.httpClient.post("/fixtures/offices", {
    name: "Maple Street Dental",
    members: [{ displayName: "Dr. Okafor", role: "admin" }],
  });
  return createApiMember(server, sessions[0]);
};
