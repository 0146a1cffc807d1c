import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../../src/constants/durations";
import { WATCH_REQUEST_ATTEMPT_COUNT, WATCH_REQUEST_TIMEOUT_MS } from "../../../src/watchProtocol/constants";
import { encodeMessage } from "../../../src/watchProtocol/messages";

const SYNC_INTERVAL_MS = 10 * SECOND_MS;
const MAX_CLOCK_ERROR_MS = 2 * SECOND_MS;

const isNewer = (snapshot, otherSnapshot) =>
  snapshot?.relayId === otherSnapshot.relayId && snapshot.version > otherSnapshot.version;

/**
 * Holds the phone's latest snapshot while the app is on the screen. A pushed snapshot may have been delayed,
 * so only the response to a sync establishes the connection, sets the clock and introduces a new `relayId`.
 *
 * The store's `status` is the snapshot's, or without one "connecting", "disconnected", "missingApp",
 * "neverOpened", "notResponding" or "incompatible", and `queue` is then null. `memberId` and `failureChannel`
 * keep the values of the last snapshot.
 */
export const createPhoneLink = ({ adapters, parsePhoneMessage, onRejections }) => {
  const { bridge, device, scheduler, logError } = adapters;
  const store = createStore(() => ({
    status: "connecting",
    memberId: null,
    failureChannel: null,
    queue: null,
  }));
  let currentSnapshot = null;
  let pushedSnapshot = null;
  let clockOffsetMs = 0;
  let activeSync = null;
  let cancelNextSync = null;
  let unsubscribeFunctions = [];

  const getServerTime = () => scheduler.getTime() + clockOffsetMs;

  const dropSnapshot = (status) => {
    currentSnapshot = null;
    store.setState({ status, queue: null });
  };

  const showSnapshot = (snapshot) => {
    currentSnapshot = snapshot;
    const { status, memberId, failureChannel, queue } = snapshot;
    device.saveIsSetUp(status !== "neverOpened");
    store.setState({ status, memberId, failureChannel, queue });
  };

  const handleResponse = (text) => {
    const snapshot = parsePhoneMessage(text);
    if (snapshot?.type !== "snapshot") {
      dropSnapshot("incompatible");
      return;
    }
    clockOffsetMs = snapshot.serverTime - scheduler.getTime();
    showSnapshot(isNewer(pushedSnapshot, snapshot) ? pushedSnapshot : snapshot);
    onRejections(snapshot.rejections);
  };

  /** `responseText` is null when the phone is unreachable or has not responded. */
  const requestSnapshot = async () => {
    let peerStatus = "disconnected";
    try {
      peerStatus = await bridge.getPeerStatus();
      if (peerStatus !== "reachable") return { peerStatus, responseText: null };
      const { areNotificationsEnabled, isCharging, isLocked } = device.readSystemState();
      const text = encodeMessage({ type: "sync", areNotificationsEnabled, isCharging, isLocked });
      return { peerStatus, responseText: await bridge.sendRequest(text, WATCH_REQUEST_TIMEOUT_MS) };
    } catch (error) {
      logError(error, "Requesting a snapshot failed");
      return { peerStatus, responseText: null };
    }
  };

  /** Replaces a sync that is in progress. */
  const sync = async (attemptNumber = 1) => {
    cancelNextSync?.();
    const request = requestSnapshot();
    activeSync = request;
    const { peerStatus, responseText } = await request;
    if (activeSync !== request) return;
    activeSync = null;
    cancelNextSync = scheduler.schedule(() => sync(), SYNC_INTERVAL_MS);

    if (responseText) {
      handleResponse(responseText);
    } else if (peerStatus !== "reachable") {
      dropSnapshot(peerStatus);
    } else if (attemptNumber < WATCH_REQUEST_ATTEMPT_COUNT) {
      if (currentSnapshot) dropSnapshot("connecting");
      await sync(attemptNumber + 1);
    } else {
      dropSnapshot(device.loadIsSetUp() ? "notResponding" : "neverOpened");
    }
  };

  const handleMessage = (text) => {
    const snapshot = parsePhoneMessage(text);
    if (snapshot?.type !== "snapshot" || isNewer(pushedSnapshot, snapshot)) return;
    pushedSnapshot = snapshot;
    if (currentSnapshot && isNewer(snapshot, currentSnapshot)) showSnapshot(snapshot);

    const isKnownRelay = snapshot.relayId === currentSnapshot?.relayId;
    const isClockConsistent = Math.abs(snapshot.serverTime - getServerTime()) <= MAX_CLOCK_ERROR_MS;
    if (!activeSync && !(isKnownRelay && isClockConsistent)) sync();
  };

  const reconnect = () => {
    dropSnapshot("connecting");
    return sync();
  };

  const start = () => {
    unsubscribeFunctions = [
      bridge.subscribeToMessages(handleMessage),
      bridge.subscribeToPeerChanges(() => sync()),
    ];
    return sync();
  };

  const stop = () => {
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    cancelNextSync?.();
    activeSync = null;
    pushedSnapshot = null;
    dropSnapshot("connecting");
  };

  return { store, getServerTime, reconnect, start, stop };
};
