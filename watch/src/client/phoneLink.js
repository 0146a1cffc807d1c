import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../../src/constants/durations";
import { WATCH_REQUEST_ATTEMPT_COUNT, WATCH_REQUEST_TIMEOUT_MS } from "../../../src/watchProtocol/constants";
import { encodeMessage, parsePhoneMessage } from "../../../src/watchProtocol/messages";

const SYNC_INTERVAL_MS = 10 * SECOND_MS;
const MAX_CLOCK_ERROR_MS = 2 * SECOND_MS;

const isNewer = (snapshot, otherSnapshot) =>
  snapshot?.relayId === otherSnapshot.relayId && snapshot.version > otherSnapshot.version;

/**
 * Keeps the phone's latest snapshot while the app is on the screen. Its store holds a `status`, and the
 * snapshot's `memberId` and `queue`. Only a reply proves that a snapshot is current, because a pushed one
 * may have been delayed; so replies alone connect, set the clock and introduce a restarted phone.
 *
 * `status` is the snapshot's, or without one "connecting", "disconnected", "missingApp", "neverOpened",
 * "notResponding" or "incompatible". `queue` is null unless it is "ready".
 */
export const createPhoneLink = ({ bridge, device, scheduler }) => {
  const store = createStore(() => ({ status: "connecting", memberId: null, queue: null }));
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
    const { status, memberId, queue } = snapshot;
    device.saveIsSetUp(status !== "neverOpened");
    store.setState({ status, memberId, queue });
  };

  const handleReply = (text) => {
    const snapshot = parsePhoneMessage(text);
    if (snapshot?.type !== "snapshot") {
      dropSnapshot("incompatible");
      return;
    }
    clockOffsetMs = snapshot.serverTime - scheduler.getTime();
    showSnapshot(isNewer(pushedSnapshot, snapshot) ? pushedSnapshot : snapshot);
  };

  /** `replyText` is null when the phone is unreachable or has not answered. */
  const requestSnapshot = async () => {
    const peerStatus = await bridge.getPeerStatus();
    if (peerStatus !== "reachable") return { peerStatus, replyText: null };
    const text = encodeMessage({ type: "sync", areNotificationsEnabled: device.areNotificationsEnabled() });
    return {
      peerStatus,
      replyText: await bridge.sendRequest(text, WATCH_REQUEST_TIMEOUT_MS).catch(() => null),
    };
  };

  /** Replaces a sync that is in progress. */
  const sync = async (attemptNumber = 1) => {
    cancelNextSync?.();
    const request = requestSnapshot();
    activeSync = request;
    const { peerStatus, replyText } = await request;
    if (activeSync !== request) return;
    activeSync = null;
    cancelNextSync = scheduler.schedule(() => sync(), SYNC_INTERVAL_MS);

    if (replyText !== null) {
      handleReply(replyText);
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
