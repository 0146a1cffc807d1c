import { useCallback } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";
import { useToast } from "../useToast";

export const useAlertRestrictions = () =>
  useStore(useRuntime().deviceAlerts.restrictionMonitor.store, (state) => state.restrictions);

/** Returns a function that shows the system's dialog or settings screen for a restriction. */
export const useResolveRestriction = () => {
  const { deviceAlerts, adapters } = useRuntime();
  const showToast = useToast();
  return useCallback(
    async (restriction) => {
      try {
        await deviceAlerts.restrictionMonitor.resolve(restriction);
      } catch (error) {
        // Some manufacturers' Android builds lack a standard settings screen.
        adapters.logError(error, `Showing the system's settings for ${restriction} failed`);
        showToast({ message: "Couldn’t open that setting. Change it in this device’s own settings" });
      }
    },
    [adapters, deviceAlerts, showToast],
  );
};
