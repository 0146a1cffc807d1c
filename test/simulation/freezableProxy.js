import { once } from "node:events";
import { connect, createServer } from "node:net";
import { registerCleanup } from "../support/cleanup";

/** A TCP proxy on loopback to `initialTargetPort`. A frozen connection stays open and forwards nothing. */
export const startFreezableProxy = async (initialTargetPort) => {
  const connections = new Set();
  let targetPort = initialTargetPort;

  const forwardConnection = (clientSocket) => {
    const serverSocket = connect({ host: "127.0.0.1", port: targetPort, noDelay: true });
    // `heldOperations` is null unless the connection is frozen.
    const connection = { sockets: [clientSocket, serverSocket], heldOperations: null };
    const runOrHold = (operation) => {
      if (connection.heldOperations) connection.heldOperations.push(operation);
      else operation();
    };
    const forwardSocket = (source, destination) => {
      source.on("data", (chunk) => runOrHold(() => destination.write(chunk)));
      source.on("error", () => runOrHold(() => destination.destroy()));
      source.on("close", () => runOrHold(() => destination.end()));
    };
    forwardSocket(clientSocket, serverSocket);
    forwardSocket(serverSocket, clientSocket);
    connections.add(connection);
    serverSocket.on("close", () => connections.delete(connection));
  };

  /** Freezes the open connections. The returned function delivers what they held, and resumes them. */
  const freezeConnections = () => {
    const frozenConnections = [...connections].filter(({ heldOperations }) => heldOperations === null);
    for (const connection of frozenConnections) connection.heldOperations = [];
    return () => {
      for (const connection of frozenConnections) {
        connection.heldOperations.forEach((operation) => operation());
        connection.heldOperations = null;
      }
    };
  };

  const server = createServer({ noDelay: true }, forwardConnection);
  await once(server.listen(0, "127.0.0.1"), "listening");
  registerCleanup(() => {
    for (const { sockets } of connections) sockets.forEach((socket) => socket.destroy());
    server.close();
  });

  return { port: server.address().port, setTargetPort: (port) => (targetPort = port), freezeConnections };
};
