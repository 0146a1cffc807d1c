import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";

const ignoreError = () => {};

/**
 * A device's network: a loopback proxy to `initialTargetPort`, with fault injection. It listens on `listenPort`,
 * or on any free port.
 * A `pattern` is a regular expression for a call's method and path, such as /^POST \/requests$/.
 */
export const startNetworkProxy = async (initialTargetPort, listenPort = 0) => {
  const connections = new Set();
  const webSockets = new Set();
  const responseRules = [];
  const stubs = [];
  const calls = [];
  let targetPort = initialTargetPort;
  let isOnline = true;
  let areWebSocketsAllowed = true;

  const takeResponseRule = (call) => {
    const index = responseRules.findIndex(({ pattern }) => pattern.test(call));
    return index === -1 ? null : responseRules.splice(index, 1)[0];
  };

  const forwardCall = (request, response) => {
    if (!isOnline) return response.destroy();
    const { method, url: path } = request;
    // Compressing the web bundle for each test would be most of the server's CPU time.
    const headers = { ...request.headers, "accept-encoding": "identity" };
    const call = `${method} ${path}`;
    calls.push(call);
    const stub = stubs.find(({ pattern }) => pattern.test(call));
    if (stub) return response.end(JSON.stringify(stub.body));
    const rule = takeResponseRule(call);
    const upstream = sendRequest(
      { host: "127.0.0.1", port: targetPort, method, path, headers },
      (upstreamResponse) => {
        const deliver = () =>
          pipeline(
            upstreamResponse,
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
            ignoreError,
          );
        const drop = () => pipeline(upstreamResponse, response.destroy(), ignoreError);
        if (rule) rule.handleResponse({ deliver, drop });
        else deliver();
      },
    );
    upstream.on("error", () => response.destroy());
    return request.pipe(upstream);
  };

  const forwardWebSocket = ({ url, headers }, socket) => {
    if (!isOnline || !areWebSocketsAllowed) return socket.destroy();
    webSockets.add(socket);
    const upstream = connect({ host: "127.0.0.1", port: targetPort, noDelay: true });
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    socket.on("close", () => {
      webSockets.delete(socket);
      upstream.destroy();
    });
    upstream.on("error", ignoreError).on("close", () => socket.end());
    return socket.pipe(upstream).pipe(socket);
  };

  const proxy = createServer({ keepAliveTimeout: 0 }, forwardCall).on("upgrade", forwardWebSocket);
  proxy.on("connection", (socket) => {
    connections.add(socket);
    socket.on("error", ignoreError).on("close", () => connections.delete(socket));
  });
  await once(proxy.listen(listenPort, "127.0.0.1"), "listening");

  /** Resolves, once the server has handled the next matching call, to `{ deliver, drop }` for its response. */
  const holdNextResponse = (pattern) =>
    new Promise((handleResponse) => responseRules.push({ pattern, handleResponse }));

  const setOnline = (value) => {
    isOnline = value;
    if (!isOnline) connections.forEach((socket) => socket.destroy());
  };

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    calls,
    setOnline,
    setWebSocketsAllowed: (value) => {
      areWebSocketsAllowed = value;
      if (!value) webSockets.forEach((socket) => socket.destroy());
    },
    /** The current WebSockets stay connected but deliver no more data. */
    stallWebSockets: () => webSockets.forEach((socket) => socket.cork()),
    setTargetPort: (port) => (targetPort = port),
    /** Responds to every later matching call with the JSON `body`, in place of the server. */
    stubResponse: (pattern, body) => stubs.push({ pattern, body }),
    holdNextResponse,
    dropNextResponse: async (pattern) => (await holdNextResponse(pattern)).drop(),
    close: () => {
      setOnline(false);
      return once(proxy.close(), "close");
    },
  };
};
