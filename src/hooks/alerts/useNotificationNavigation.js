import { useEffect } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

/** Opens the request of a tapped notification, also when the tap started the app. */
export const useNotificationNavigation = (navigationRef, isReady) => {
  const { store } = useRuntime().deviceAlerts;
  const clientId = useStore(store, (state) => state.openedRequestClientId);

  useEffect(() => {
    if (!isReady || !clientId) return;
    store.setState({ openedRequestClientId: null });
    navigationRef.navigate("RequestDetail", { clientId });
  }, [clientId, isReady, navigationRef, store]);
};
