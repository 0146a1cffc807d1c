import { useEffect } from "react";
import { useStore } from "zustand";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";
import { useSessionState } from "../useSession";

/** @returns {keyof typeof import("../../constants/watchStatuses").WATCH_STATUSES} */
export const useWatchStatus = () => {
  const { watchRelay, adapters } = useRuntime();
  const { peerStatus, areNotificationsEnabled } = useStore(watchRelay.store);
  const isInPlan = useSessionState(({ directory }) => directory.office.watchEnabled);
  const isForeground = useIsForeground();
  const hasBridge = Boolean(adapters.watchBridge);

  // Pairing a watch that lacks the app raises no capability event.
  useEffect(() => {
    if (hasBridge && isForeground) watchRelay.refreshPeerStatus();
  }, [hasBridge, isForeground, watchRelay]);

  if (!isInPlan) return "planExcluded";
  if (!hasBridge) return "unsupported";
  if (peerStatus !== "reachable") return peerStatus;
  return areNotificationsEnabled ? "connected" : "notificationsOff";
};
