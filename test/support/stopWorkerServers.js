/** Jest's global teardown. */
const stopWorkerServers = () => Promise.all(globalThis.workerServers.map((server) => server.stop()));

export default stopWorkerServers;
