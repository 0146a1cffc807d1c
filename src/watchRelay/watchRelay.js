import { createStore } from "zustand/vanilla";
import { MINUTE_MS } from "../constants/durations";
import { serializeTask } from "../sync/serializeTask";
import { createTimer } from "../sync/timers";
import { WATCH_REQUEST_TIMEOUT_MS } from "../watchProtocol/constants";
import { encodeMessage, parseWatchMessage } from "../watchProtocol/messages";
import { createActionHandler } from "./actionHandler";
import { createSnapshotContent } from "./snapshot";
import { createWatchAlerts } from "./watchAlerts";

const APP_OPENED_KEY = "roomcue.wasAppOpened";
// A failed look-up or a missed capability event must not silence the watch permanently.
const PEER_POLL_INTERVAL_MS = MINUTE_MS;

const REFUSAL = { type: "refusal", text: "Update Roomcue on your phone and watch" };

/**
 * The phone's side of the watch: answers its requests, and sends it snapshots and notifications. It does
 * nothing when `adapters.watchBridge` is null. Its store holds the watch's `peerStatus`, whether the watch
 * app may post notifications, and whether its system let the latest alert sound or vibrate.
 */
export const createWatchRelay = ({ client, adapters }) => {
  const { watchBridge: bridge, storage, scheduler, createId } = adapters;
  const store = createStore(() => ({
    peerStatus: "disconnected",
    areNotificationsEnabled: true,
    wasAlertAudible: false,
  }));
  const { handleAction, isLateResult } = createActionHandler(scheduler);
  // Versions are ordered within one `relayId`, so neither a restart nor a wrong clock can disorder them.
  const relayId = createId();
  let version = 0;
  let isStarted = false;
  let wasAppOpened = false;
  let pushedContentText = null;
  let unsubscribeFunctions = [];
  let unsubscribeFromSession = null;

  const getSession = () => (isStarted ? client.store.getState().session : null);

  const encodeVersionedMessage = (type, fields) => {
    version += 1;
    const serverTime = Math.round(getSession()?.getServerTime() ?? scheduler.getTime());
    return encodeMessage({ type, relayId, version, serverTime, ...fields });
  };

  const getSnapshotContent = () => createSnapshotContent({ session: getSession(), wasAppOpened });

  const pushSnapshot = serializeTask(async () => {
    if (store.getState().peerStatus !== "reachable") {
      pushedContentText = null;
      return;
    }
    const content = getSnapshotContent();
    const contentText = JSON.stringify(content);
    if (contentText === pushedContentText) return;
    pushedContentText = contentText;
    // An open watch app also asks periodically, which replaces a lost snapshot.
    await bridge.sendMessage(encodeVersionedMessage("snapshot", content)).catch(() => {});
  });

  const sendUpdate = (update) => {
    scheduler.acquireWakeLock(WATCH_REQUEST_TIMEOUT_MS);
    return bridge.sendRequest(encodeVersionedMessage("notifications", update), WATCH_REQUEST_TIMEOUT_MS);
  };

  const alerts = createWatchAlerts({ getSession, relayStore: store, adapters, sendUpdate, isLateResult });

  const updateWatch = () => Promise.all([pushSnapshot(), alerts.update()]);

  const refreshPeerStatus = serializeTask(async () => {
    const peerStatus = await bridge.getPeerStatus();
    if (!isStarted) return;
    store.setState({ peerStatus });
    peerTimer.start(PEER_POLL_INTERVAL_MS);
  });

  const peerTimer = createTimer(scheduler, refreshPeerStatus);

  const getReply = async (text) => {
    const message = parseWatchMessage(text);
    if (!message) return encodeMessage(REFUSAL);
    if (message.type === "sync") {
      store.setState({ areNotificationsEnabled: message.areNotificationsEnabled });
      refreshPeerStatus();
      return encodeVersionedMessage("snapshot", getSnapshotContent());
    }
    const result = await handleAction(getSession(), message);
    return encodeMessage({ ...result, type: "result", clientId: message.clientId });
  };

  const subscribeToSession = () => {
    unsubscribeFromSession?.();
    unsubscribeFromSession = getSession()?.store.subscribe(updateWatch);
    updateWatch();
  };

  /** The watch can start this app without a screen, so only a screen may call this. */
  const markAppOpened = async () => {
    if (!bridge || wasAppOpened) return;
    wasAppOpened = true;
    pushSnapshot();
    // Without the flag a signed-out phone only gives the watch the setup message in place of "Sign in".
    await storage.setItem(APP_OPENED_KEY, "true").catch(() => {});
  };

  /** Call after the client has started, so that a stored tap finds its session. */
  const start = async () => {
    if (!bridge || isStarted) return;
    if (await storage.getItem(APP_OPENED_KEY).catch(() => null)) wasAppOpened = true;
    isStarted = true;
    subscribeToSession();
    unsubscribeFunctions = [
      client.store.subscribe(subscribeToSession),
      store.subscribe(updateWatch),
      bridge.subscribeToPeerChanges(refreshPeerStatus),
      bridge.serveRequests(getReply),
    ];
    await refreshPeerStatus();
  };

  const stop = async () => {
    isStarted = false;
    peerTimer.cancel();
    unsubscribeFromSession?.();
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    store.setState({ peerStatus: "disconnected" });
    await updateWatch();
  };

  return {
    store,
    canNotify: alerts.canNotify,
    runTestAlert: alerts.runTestAlert,
    isLateResult,
    markAppOpened,
    refreshPeerStatus,
    start,
    stop,
  };
};
