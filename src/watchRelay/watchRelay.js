import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createButtonGuard } from "../alerts/buttonGuard";
import { serializeTask } from "../sync/serializeTask";
import { WATCH_REQUEST_TIMEOUT_MS } from "../watchProtocol/constants";
import { encodeMessage, parseMessage } from "../watchProtocol/messages";
import { watchMessageSchema } from "../watchProtocol/watchMessages";
import { createAppLaunchedFlag } from "./appLaunchedFlag";
import { createPeerMonitor } from "./peerMonitor";
import { createSnapshotContent } from "./snapshot";
import { parseSystemState } from "./systemState";
import { createTapHandler } from "./tapHandler";
import { createWatchAlerts } from "./watchAlerts";

const INCOMPATIBLE_RESPONSE = { type: "incompatible", text: "Update Roomcue on your phone and watch" };

/**
 * The phone's side of the watch: responds to its requests, and sends it snapshots and notifications. It does
 * nothing when `adapters.watchBridge` is null. Its store holds the watch's `peerStatus`, whether the watch
 * app may post notifications, whether it `isWorn`, and the `awaitedTaps`, which have no response yet.
 */
export const createWatchRelay = ({ client, adapters }) => {
  const { watchBridge: bridge, scheduler, createId, logError } = adapters;
  const store = createStore(() => ({
    peerStatus: "disconnected",
    areNotificationsEnabled: true,
    isWorn: true,
    awaitedTaps: [],
  }));
  const appLaunchedFlag = createAppLaunchedFlag(adapters);
  const peerMonitor = createPeerMonitor(adapters, (peerStatus) => store.setState({ peerStatus }));
  const buttonGuard = createButtonGuard();
  // Versions are ordered within one `relayId`, so neither a restart nor a wrong clock can reorder them.
  const relayId = createId();
  let version = 0;
  let isStarted = false;
  let pushedContentText = null;
  let unsubscribeFunctions = [];
  let unsubscribeFromSession = null;

  const getSession = () => (isStarted ? client.store.getState().session : null);

  const encodeVersionedMessage = (type, fields) => {
    version += 1;
    const serverTime = Math.round(getSession()?.getServerTime() ?? scheduler.getTime());
    return encodeMessage({ type, relayId, version, serverTime, ...fields });
  };

  const getSnapshotContent = () =>
    createSnapshotContent({ session: getSession(), wasAppLaunched: appLaunchedFlag.isSet() });

  const pushSnapshot = serializeTask(async () => {
    if (store.getState().peerStatus !== "reachable") {
      pushedContentText = null;
      return;
    }
    const content = getSnapshotContent();
    const contentText = JSON.stringify(content);
    if (contentText === pushedContentText) return;
    pushedContentText = contentText;
    try {
      await bridge.sendMessage(encodeVersionedMessage("snapshot", content));
    } catch (error) {
      // There is no retry, because the watch's next sync replaces a lost snapshot.
      logError(error, "Sending a snapshot to the watch failed");
    }
  });

  const recordSystemState = ({ areNotificationsEnabled, isCharging, isLocked }) => {
    const state = { ...store.getState(), areNotificationsEnabled, isWorn: !isCharging && !isLocked };
    if (!shallow(state, store.getState())) store.setState(state);
  };

  const sendUpdate = async (update) => {
    const text = encodeVersionedMessage("notifications", update);
    // The bridge holds a wake lock until the response or the timeout.
    const systemState = parseSystemState(await bridge.sendRequest(text, WATCH_REQUEST_TIMEOUT_MS));
    recordSystemState(systemState);
    return systemState;
  };

  const alerts = createWatchAlerts({ getSession, relayStore: store, adapters, sendUpdate, buttonGuard });
  const handleTap = createTapHandler({ getSession, relayStore: store, buttonGuard });

  const updateWatch = () => Promise.all([pushSnapshot(), alerts.update()]);

  const handleSync = (message) => {
    recordSystemState(message);
    peerMonitor.refresh();
    const content = getSnapshotContent();
    if (content.queue && store.getState().isWorn) alerts.recordShownRows(content.queue.rows);
    return encodeVersionedMessage("snapshot", { ...content, rejections: alerts.takeUnreportedRejections() });
  };

  const getResponse = async (text) => {
    const message = parseMessage(watchMessageSchema, text, logError);
    if (!message) return encodeMessage(INCOMPATIBLE_RESPONSE);
    try {
      return message.type === "sync" ? handleSync(message) : encodeMessage(await handleTap(message));
    } catch (error) {
      logError(error, `Handling the watch's ${message.type} message failed`);
      // A response removes the message from the stored inbox. The watch treats an empty one as a timeout.
      return "";
    }
  };

  const subscribeToSession = () => {
    unsubscribeFromSession?.();
    unsubscribeFromSession = getSession()?.store.subscribe(updateWatch);
    updateWatch();
  };

  /** The watch can start this app without a screen, so only a screen may call this. */
  const markAppLaunched = async () => {
    if (!bridge || appLaunchedFlag.isSet()) return;
    await appLaunchedFlag.set();
    await pushSnapshot();
  };

  /** Call after the client has started, so that a stored tap finds its session. */
  const start = async () => {
    if (!bridge || isStarted) return;
    await appLaunchedFlag.load();
    isStarted = true;
    subscribeToSession();
    unsubscribeFunctions = [
      client.store.subscribe(subscribeToSession),
      store.subscribe(updateWatch),
      bridge.serveRequests(getResponse),
    ];
    await peerMonitor.start();
  };

  const stop = async () => {
    isStarted = false;
    peerMonitor.stop();
    unsubscribeFromSession?.();
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    store.setState({ peerStatus: "disconnected" });
    await updateWatch();
  };

  return {
    store,
    canNotify: alerts.canNotify,
    isLateResult: alerts.isLateResult,
    runTestAlert: alerts.runTestAlert,
    markAppLaunched,
    refreshPeerStatus: peerMonitor.refresh,
    start,
    stop,
  };
};
