import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

export const useIsForeground = () =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
