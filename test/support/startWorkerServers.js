import { chooseDatabasePrefix } from "./testDatabases";
import { createTestServer } from "./testServer";

/** Jest's global setup: starts one server for each worker, which `setUpTestServer` finds by its port. */
const startWorkerServers = async ({ maxWorkers }) => {
  chooseDatabasePrefix();
  const servers = Array.from({ length: maxWorkers }, () => createTestServer());
  globalThis.workerServers = servers;
  await Promise.all(servers.map((server) => server.start()));
  process.env.TEST_SERVER_PORTS = JSON.stringify(servers.map(({ port }) => port));
};

export default startWorkerServers;
