import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { useConfirm } from "./useConfirm";
import { useRuntime } from "./useRuntime";
import { useToast } from "./useToast";

const SETUP_QUESTIONS = {
  permissionNeeded: {
    title: "Know when a room is ready",
    message:
      "Allow notifications, so that a signal reaches you while you’re not looking at Roomcue. You can answer it with one tap.",
    confirmLabel: "Turn on notifications",
  },
  batteryOptimization: {
    title: "Get signals while locked",
    message:
      "To save battery, Android pauses apps on a locked phone. Let Roomcue run in the background, so that signals arrive on time.",
    confirmLabel: "Allow in background",
  },
};

export const useAlertRestrictions = () =>
  useStore(useRuntime().deviceAlerts.restrictionMonitor.store, (state) => state.restrictions);

/** Returns a function that shows the system's question or settings screen for a restriction. */
export const useResolveRestriction = () => {
  const { restrictionMonitor } = useRuntime().deviceAlerts;
  const showToast = useToast();
  return useCallback(
    (restriction) =>
      // Some makers of phones leave out a standard settings screen.
      restrictionMonitor
        .resolve(restriction)
        .catch(() =>
          showToast({ message: "Couldn’t open that setting. Change it in this device’s own settings" }),
        ),
    [restrictionMonitor, showToast],
  );
};

/** After a sign-in, explains each permission that alerts need before the system asks for it. */
export const useAlertSetup = (isReady) => {
  const { store, restrictionMonitor } = useRuntime().deviceAlerts;
  const isSetupDue = useStore(store, (state) => state.isSetupDue);
  const confirm = useConfirm();
  const resolveRestriction = useResolveRestriction();

  useEffect(() => {
    if (!isReady || !isSetupDue) return;
    store.setState({ isSetupDue: false });
    const askQuestions = async () => {
      for (const [restriction, question] of Object.entries(SETUP_QUESTIONS)) {
        const isRestricted = (await restrictionMonitor.refresh()).includes(restriction);
        if (isRestricted && (await confirm({ ...question, cancelLabel: "Not now" }))) {
          await resolveRestriction(restriction);
        }
      }
    };
    askQuestions();
  }, [confirm, isReady, isSetupDue, resolveRestriction, restrictionMonitor, store]);
};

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
