import { createClient } from "./sync/client";

/** Joins everything that runs without React. The entry point hands in the `adapters`. */
export const createRuntime = (adapters) => {
  const client = createClient(adapters);
  let unsubscribeFromNetwork = null;

  const handleNetworkChange = () => client.store.getState().session?.reconnect({ hasNetworkChanged: true });

  const start = async () => {
    unsubscribeFromNetwork = adapters.network.subscribe(handleNetworkChange);
    await client.start();
  };

  const stop = async () => {
    unsubscribeFromNetwork?.();
    await client.stop();
  };

  return { adapters, client, start, stop };
};
