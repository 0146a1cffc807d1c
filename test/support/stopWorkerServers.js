import { dropTestDatabases } from "./testDatabases";

/** Jest's global teardown. */
const stopWorkerServers = async () => {
  await Promise.all(globalThis.workerServers.map((server) => server.kill()));
  await dropTestDatabases();
};

export default stopWorkerServers;
