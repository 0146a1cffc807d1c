/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

import { z } from "zod";
import { formatServerHost, isSchemeAllowed } from "../domain/serverAddress";
import { createHttpClient } from "./httpClient";

const serverInfoSchema = z.object({ version: z.string(), minimumAppVersion: z.string() });

/** Has the `code` and `details` that `getErrorMessage` reads. */
class ServerCheckError extends Error {
  constructor(code, serverUrl, cause) {
    super(`Checking ${serverUrl} failed: ${code}`, { cause });
    this.name = "ServerCheckError";
    this.code = code;
    this.details = { host: formatServerHost(serverUrl) };
  }
}

/** @returns {Promise<Schemas["ServerInfoResponse"]>} */
export const getServerInfo = (httpClient) => httpClient.get("/server-info");

/** Resolves to whether the server is a Roomcue server. Rejects without a response, or with a 5xx one. */
const probeServer = async (serverUrl) => {
  const httpClient = createHttpClient({ serverUrl });
  const parseResult = await httpClient.get("/server-info", {
    validateStatus: (status) => status < 500,
    transitional: { silentJSONParsing: true },
    transformResponse: [...httpClient.defaults.transformResponse, (body) => serverInfoSchema.safeParse(body)],
  });
  return parseResult.success;
};

/** Rejects, with the cause as the error's `code`, unless this app can use the server at `serverUrl`. */
export const checkServer = async (serverUrl, { isHttpAllowed }) => {
  if (!isSchemeAllowed(serverUrl, { isHttpAllowed })) throw new ServerCheckError("https_required", serverUrl);
  const isRoomcueServer = await probeServer(serverUrl).catch((error) => {
    const code = error.code === "bad_certificate" ? error.code : "server_unreachable";
    throw new ServerCheckError(code, serverUrl, error);
  });
  if (!isRoomcueServer) throw new ServerCheckError("not_roomcue_server", serverUrl);
};
