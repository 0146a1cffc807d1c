import { AppState } from "react-native";

export const appVisibility = {
  isForeground: () => AppState.currentState !== "background",
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", () => listener());
    return () => subscription.remove();
  },
};
