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
 * @param {(text: string) => string} options.answerPhoneRequest The watch's listener service.
 * @param {(text: string, deliver: () => void) => void} [options.transmit] Carries one message or reply.
 */
export const createMemoryDataLayer = ({
  scheduler,
  answerPhoneRequest,
  transmit = (_, deliver) => deliver(),
}) => {
  const phoneEvents = createEventSource();
  const watchEvents = createEventSource();
  const storedRequests = new Map();
  let requestCount = 0;
  let peerStatus = "reachable";

  const carryText = async (text, receive) => {
    if (peerStatus !== "reachable") throw new Error(`No reachable node: peerStatus is ${peerStatus}`);
    await Promise.resolve();
    transmit(text, () => receive(text));
  };

  const carryRequest = (text, timeoutMs, receive) =>
    new Promise((resolve, reject) => {
      const cancelTimeout = scheduler.schedule(
        () => reject(new Error(`No reply in ${timeoutMs} ms`)),
        timeoutMs,
      );
      const receiveReply = (replyText) => {
        cancelTimeout();
        resolve(replyText);
      };
      // A reply that cannot be carried leaves the request to time out.
      const sendReply = (replyText) => carryText(replyText, receiveReply).catch(() => {});
      carryText(text, () => receive(sendReply)).catch(reject);
    });

  const countNodes = async () => ({
    nodeCount: peerStatus === "disconnected" ? 0 : 1,
    peerCount: peerStatus === "reachable" ? 1 : 0,
  });

  const phoneModule = {
    addListener: phoneEvents.addListener,
    countNodes,
    sendMessage: (_, text) => carryText(text, () => watchEvents.emit("onMessage", { text })),
    sendRequest: (_, text, timeoutMs) =>
      carryRequest(text, timeoutMs, (sendReply) => sendReply(answerPhoneRequest(text))),
    getStoredRequests: () => [...storedRequests].map(([id, { text }]) => ({ id, text })),
    replyToRequest: (id, text) => {
      storedRequests.get(id)?.sendReply(text);
      storedRequests.delete(id);
    },
  };

  const watchModule = {
    addListener: watchEvents.addListener,
    countNodes,
    sendRequest: (_, text, timeoutMs) =>
      carryRequest(text, timeoutMs, (sendReply) => {
        requestCount += 1;
        storedRequests.set(String(requestCount), { text, sendReply });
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
