import { useCallback } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";
import { useToast } from "../useToast";

export const useAlertRestrictions = () =>
  useStore(useRuntime().deviceAlerts.restrictionMonitor.store, (state) => state.restrictions);

/** Returns a function that shows the system's dialog or settings screen for a restriction. */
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
