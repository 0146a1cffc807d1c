import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";

/** Unlike Expo's `useKeepAwake`, it requests the wake lock again after a browser released it for a hidden tab. */
export const useKeepDisplayOn = () => {
  const { logError } = useRuntime().adapters;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    activateKeepAwakeAsync().catch((error) => logError(error, "activateKeepAwakeAsync failed"));
    return () => {
      deactivateKeepAwake().catch((error) => logError(error, "deactivateKeepAwake failed"));
    };
  }, [isForeground, logError]);
};
