import { createHttpClient } from "../../src/services/httpClient";
import { findFreePort, startServerProcess } from "./serverProcess";
import { createDatabaseName } from "./testDatabases";

/** Calls the fixture routes of the server that listens on `port`. */
export const createServerClient = (port) => {
  const url = `http://127.0.0.1:${port}`;
  const httpClient = createHttpClient({ serverUrl: url });
  return {
    port,
    url,
    httpClient,
    /** Deletes every office, and resets the clock, the mailbox and the push gateway. */
    reset: () => httpClient.post("/fixtures/reset"),
    /** Both clock functions also run the jobs that are due. */
    advanceClock: (durationMs) => httpClient.post("/fixtures/clock", { advanceSeconds: durationMs / 1000 }),
    setClock: (now) => httpClient.post("/fixtures/clock", { now }),
    setPushMode: (mode, delaySeconds) => httpClient.put("/fixtures/push", { mode, delaySeconds }),
    getPushes: () => httpClient.get("/fixtures/push"),
    /** Newest first. */
    getMail: async (email) => (await httpClient.get("/dev/mailbox")).filter(({ to }) => to === email),
  };
};

/**
 * The real server on a PostgreSQL database of its own. `start` adds the fields of `createServerClient`.
 * Pass another server's `databaseName` for a second process on the same database.
 */
export const createTestServer = ({ databaseName = createDatabaseName(), environment } = {}) => {
  let killProcess = null;

  const server = {
    databaseName,

    /** After `kill` it starts again on the same port and database. */
    start: async () => {
      const port = server.port ?? (await findFreePort());
      Object.assign(server, createServerClient(port));
      const programArguments = ["-m", "dev.fixture_server", "--database", databaseName];
      killProcess = await startServerProcess("python", programArguments, { port, environment });
    },
    kill: () => killProcess?.(),
  };
  return server;
};
