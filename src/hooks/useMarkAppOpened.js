import { useEffect } from "react";
import { useRuntime } from "./useRuntime";

/** Records that the phone app has been launched. Until then, a watch shows its setup message. */
export const useMarkAppOpened = () => {
  const { watchRelay } = useRuntime();
  useEffect(() => {
    watchRelay.markAppOpened();
  }, [watchRelay]);
};
