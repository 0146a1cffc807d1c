import { useEffect } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { HOUR_MS } from "../../constants/durations";
import { useRuntime } from "../useRuntime";
import { useSessionState } from "../useSession";

const ANDROID_EXPORT_STORE = createStore(() => ({ isOutdated: false }));

/** True when a reload would start a newer web app. Always false on Android. */
export const useIsExportOutdated = () => {
  const { webExport } = useRuntime().adapters;
  return useStore(webExport?.store ?? ANDROID_EXPORT_STORE, (state) => state.isOutdated);
};

/**
 * Checks for a new web export at each reconnection, because an upgrade restarts the server. The hourly check
 * repeats a download that failed, and finds an export that was replaced without a restart.
 * The first check installs the service worker. It waits for `isLoaded`, so that it does not delay the first rows.
 */
export const useExportCheck = () => {
  const { webExport } = useRuntime().adapters;
  const connectionStatus = useSessionState((state) => state.connectionStatus);
  const isLoaded = useSessionState((state) => state.isLoaded);

  useEffect(() => {
    const hasServer = connectionStatus === "online" || connectionStatus === "polling";
    if (!webExport || !hasServer || !isLoaded) return;
    webExport.checkForUpdate();
    const intervalId = setInterval(webExport.checkForUpdate, HOUR_MS);
    return () => clearInterval(intervalId);
  }, [connectionStatus, isLoaded, webExport]);
};
