import { useEffect } from "react";
import { useStore } from "zustand";
import { useConfirm } from "../useConfirm";
import { useRuntime } from "../useRuntime";
import { useResolveRestriction } from "./useAlertRestrictions";

const SETUP_CONFIRMATIONS = {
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

/** After a sign-in, explains each permission that alerts need before the system asks for it. */
export const useAlertSetup = (isReady) => {
  const { store, restrictionMonitor } = useRuntime().deviceAlerts;
  const isSetupDue = useStore(store, (state) => state.isSetupDue);
  const confirmAction = useConfirm();
  const resolveRestriction = useResolveRestriction();

  useEffect(() => {
    if (!isReady || !isSetupDue) return;
    store.setState({ isSetupDue: false });
    const requestPermissions = async () => {
      for (const [restriction, confirmation] of Object.entries(SETUP_CONFIRMATIONS)) {
        const isRestricted = (await restrictionMonitor.refresh()).includes(restriction);
        if (isRestricted && (await confirmAction({ ...confirmation, cancelLabel: "Not now" }))) {
          await resolveRestriction(restriction);
        }
      }
    };
    requestPermissions();
  }, [confirmAction, isReady, isSetupDue, resolveRestriction, restrictionMonitor, store]);
};
