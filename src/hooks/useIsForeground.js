import { useSyncExternalStore } from "react";
import { useRuntime } from "./useRuntime";

export const useIsForeground = () => {
  const { appVisibility } = useRuntime().adapters;
  return useSyncExternalStore(appVisibility.subscribe, appVisibility.isForeground);
};
