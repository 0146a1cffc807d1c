import { createHttpClient } from "../../src/services/httpClient";
import { createDatabaseName, dropDatabase, findFreePort, startServerProcess } from "./serverProcess";

/**
 * The real server on a PostgreSQL database of its own, with the fixture routes of `server/dev/`.
 * Pass another server's `databaseName` for a second process on the same database.
 */
export const createTestServer = ({ databaseName = createDatabaseName(), environment } = {}) => {
  let killProcess = null;

  const server = {
    databaseName,
    port: null,
    url: null,
    httpClient: null,

    /** After `kill` it starts again on the same port and database. */
    start: async () => {
      server.port ??= await findFreePort();
      server.url = `http://127.0.0.1:${server.port}`;
      server.httpClient = createHttpClient({ serverUrl: server.url });
      const programArguments = ["-m", "dev.fixture_server", "--database", databaseName];
      killProcess = await startServerProcess("python", programArguments, { port: server.port, environment });
    },
    kill: () => killProcess?.(),
    stop: async () => {
      await server.kill();
      await dropDatabase(databaseName);
    },

    /** Both clock functions also run the jobs that are due. */
    advanceClock: (durationMs) =>
      server.httpClient.post("/fixtures/clock", { advanceSeconds: durationMs / 1000 }),
    setClock: (now) => server.httpClient.post("/fixtures/clock", { now }),
    setPushMode: (mode, delaySeconds) => server.httpClient.put("/fixtures/push", { mode, delaySeconds }),
    getPushes: () => server.httpClient.get("/fixtures/push"),
    /** Newest first. */
    getMail: async (email) => (await server.httpClient.get("/dev/mailbox")).filter(({ to }) => to === email),
  };
  return server;
};
