import { useEffect } from "react";
import { useRuntime } from "./useRuntime";

/** Ends the setup message that a watch shows until the phone app has been opened once. */
export const useMarkAppOpened = () => {
  const { watchRelay } = useRuntime();
  useEffect(() => {
    watchRelay.markAppOpened();
  }, [watchRelay]);
};
