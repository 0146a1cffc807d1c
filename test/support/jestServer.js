import { createTestServer } from "./testServer";

/** Runs one server for the current test file. Each test creates its own office on it. */
export const setUpTestServer = () => {
  const server = createTestServer();
  beforeAll(server.start);
  afterAll(server.stop);
  return server;
};
