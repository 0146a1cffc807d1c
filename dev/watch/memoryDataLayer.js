import { createEmitter } from "../../src/utils/emitter";

const createEventSource = () => {
  const { subscribe, emit } = createEmitter();
  const addListener = (eventName, listener) => ({
    remove: subscribe((name, body) => name === eventName && listener(body)),
  });
  return { addListener, emit };
};

/**
 * Stands in for the Wear OS data layer and for the messaging half of `modules/watch-bridge` on both devices.
 * @param options.scheduler Times the requests out.
 * @param {(text: string) => string} options.handlePhoneRequest The watch's listener service.
 * @param {(text: string, deliver: () => void) => void} [options.transmit] Delivers one message or response.
 */
export const createMemoryDataLayer = ({
  scheduler,
  handlePhoneRequest,
  transmit = (_, deliver) => deliver(),
}) => {
  const phoneEvents = createEventSource();
  const watchEvents = createEventSource();
  const storedRequests = new Map();
  let requestCount = 0;
  let peerStatus = "reachable";

  const sendText = async (text, receive) => {
    if (peerStatus !== "reachable") throw new Error(`No reachable node: peerStatus is ${peerStatus}`);
    await Promise.resolve();
    transmit(text, () => receive(text));
  };

  const sendRequest = (text, timeoutMs, receive) =>
    new Promise((resolve, reject) => {
      const cancelTimeout = scheduler.schedule(
        () => reject(new Error(`No response in ${timeoutMs} ms`)),
        timeoutMs,
      );
      const receiveResponse = (responseText) => {
        cancelTimeout();
        resolve(responseText);
      };
      const sendResponse = (responseText) => {
        // Out of range, the response is lost and the request times out.
        if (peerStatus === "reachable") sendText(responseText, receiveResponse);
      };
      sendText(text, () => receive(sendResponse)).catch(reject);
    });

  const countNodes = async () => ({
    nodeCount: peerStatus === "disconnected" ? 0 : 1,
    peerCount: peerStatus === "reachable" ? 1 : 0,
  });

  const phoneModule = {
    addListener: phoneEvents.addListener,
    countNodes,
    sendMessage: (_, text) => sendText(text, () => watchEvents.emit("onMessage", { text })),
    sendRequest: (_, text, timeoutMs) =>
      sendRequest(text, timeoutMs, (sendResponse) => sendResponse(handlePhoneRequest(text))),
    getStoredRequests: () => [...storedRequests].map(([id, { text }]) => ({ id, text })),
    respondToRequest: (id, text) => {
      storedRequests.get(id)?.sendResponse(text);
      storedRequests.delete(id);
    },
  };

  const watchModule = {
    addListener: watchEvents.addListener,
    countNodes,
    sendRequest: (_, text, timeoutMs) =>
      sendRequest(text, timeoutMs, (sendResponse) => {
        requestCount += 1;
        storedRequests.set(String(requestCount), { text, sendResponse });
        phoneEvents.emit("onRequestStored");
      }),
  };

  /** @param {import("../../modules/watch-bridge/bridges").PeerStatus} status What each device sees. */
  const setPeerStatus = (status) => {
    peerStatus = status;
    phoneEvents.emit("onPeerChange");
    watchEvents.emit("onPeerChange");
  };

  const rotateCrown = (distance) => watchEvents.emit("onRotate", { distance });

  return { phoneModule, watchModule, setPeerStatus, rotateCrown };
};
