import { useEffect } from "react";
import { useStore } from "zustand";
import { navigateToTab } from "../useRequestedTab";
import { useRuntime } from "../useRuntime";

/** Navigates to the request or the tab of a tapped notification, also when the tap started the app. */
export const useNotificationNavigation = (navigationRef, isReady) => {
  const { store } = useRuntime().deviceAlerts;
  const destination = useStore(store, (state) => state.destination);

  useEffect(() => {
    if (!isReady || !destination) return;
    store.setState({ destination: null });
    const { requestClientId, tabName = "Received" } = destination;
    if (requestClientId) navigationRef.navigate("RequestDetail", { clientId: requestClientId });
    else navigateToTab(navigationRef, tabName);
  }, [destination, isReady, navigationRef, store]);
};
