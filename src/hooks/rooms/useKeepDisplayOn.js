import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";

/** Unlike Expo's `useKeepAwake`, it requests the wake lock again after a browser released it for a hidden tab. */
export const useKeepDisplayOn = () => {
  const { createId, logError } = useRuntime().adapters;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    // A lock cannot be released before it is granted. Its own `tag` keeps a late release from ending the next lock.
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag);
    activation.catch((error) => logError(error, "activateKeepAwakeAsync failed"));
    const releaseLock = () =>
      deactivateKeepAwake(tag).catch((error) => logError(error, "deactivateKeepAwake failed"));
    return () => {
      Promise.allSettled([activation]).then(([{ status }]) => status === "fulfilled" && releaseLock());
    };
  }, [createId, isForeground, logError]);
};
