import { createServerClient, createTestServer } from "./testServer";

/** Returns this Jest worker's server, which is reset for the current file. Each test creates its own office. */
export const setUpTestServer = () => {
  const ports = JSON.parse(process.env.TEST_SERVER_PORTS);
  const server = createServerClient(ports[process.env.JEST_WORKER_ID - 1]);
  beforeAll(server.reset);
  return server;
};

/** Runs a server for the current file alone, so that its tests can `kill` and `start` it. */
export const setUpRestartableServer = () => {
  const server = createTestServer();
  beforeAll(server.start);
  afterAll(server.kill);
  return server;
};
