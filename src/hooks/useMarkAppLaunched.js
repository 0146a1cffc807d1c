import { useEffect } from "react";
import { useRuntime } from "./useRuntime";

/** Records that the phone app has been launched. Until then, a watch shows its setup message. */
export const useMarkAppLaunched = () => {
  const { watchRelay } = useRuntime();
  useEffect(() => {
    watchRelay.markAppLaunched();
  }, [watchRelay]);
};
