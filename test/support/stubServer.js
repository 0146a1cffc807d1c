import { once } from "node:events";
import { createServer } from "node:http";
import { registerCleanup } from "./cleanup";

/** Starts an HTTP server for the current test, such as a failing reverse proxy, and resolves to its port. */
export const startStubServer = async (handleRequest) => {
  const stubServer = createServer(handleRequest);
  await once(stubServer.listen(0, "127.0.0.1"), "listening");
  registerCleanup(() => stubServer.close().closeAllConnections());
  return stubServer.address().port;
};
