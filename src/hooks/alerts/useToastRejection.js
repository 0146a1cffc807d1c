import { useStore } from "zustand";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";
import { useSessionState } from "../useSession";
import { useAlertRestrictions } from "./useAlertRestrictions";

/** Returns the oldest rejected `OutboxResult` that a toast has to report, or undefined. */
export const useToastRejection = () => {
  const { deviceAlerts, watchRelay } = useRuntime();
  // `getRejectionReporter` reads these three sources, so a change of any has to run the selector again.
  useIsForeground();
  useAlertRestrictions();
  useStore(watchRelay.store, watchRelay.canNotify);

  return useSessionState((state) =>
    state.outboxResults.find(
      (result) => state.isLoaded && deviceAlerts.getRejectionReporter(result, state) === "toast",
    ),
  );
};
