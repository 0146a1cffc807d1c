import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";

/** Resolves to whether the wake lock `tag` was granted. */
const activateLock = async (tag, logError) => {
  try {
    await activateKeepAwakeAsync(tag);
    return true;
  } catch (error) {
    logError(error, "activateKeepAwakeAsync failed");
    return false;
  }
};

/** Unlike Expo's `useKeepAwake`, it requests the wake lock again after a browser released it for a hidden tab. */
export const useKeepDisplayOn = () => {
  const { createId, logError } = useRuntime().adapters;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    // A unique `tag` keeps a late release from deactivating the next effect's lock.
    const tag = createId();
    const activation = activateLock(tag, logError);

    // `deactivateKeepAwake` rejects for a lock that is not active yet.
    const releaseLock = async () => {
      const isActive = await activation;
      if (isActive) await deactivateKeepAwake(tag);
    };
    return () => {
      releaseLock().catch((error) => logError(error, "deactivateKeepAwake failed"));
    };
  }, [createId, isForeground, logError]);
};
