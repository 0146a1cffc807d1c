import { useStore } from "zustand";
import { createUnattendedNotification } from "../../alerts/planning/notifications";
import { getUnattendedReason } from "../../domain/reachability";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";
import { useSession, useSessionState } from "../useSession";

/** Returns the toast for the requests that `planUnattendedAlert` selected, or null if none is still unattended. */
export const useUnattendedToast = () => {
  const { store } = useRuntime().deviceAlerts;
  const { getServerTime } = useSession();
  const isForeground = useIsForeground();
  const clientIds = useStore(store, ({ unattendedClientIds }) => unattendedClientIds);
  // With nothing to report, a change of the session's state causes no render.
  const state = useSessionState((sessionState) => (clientIds.length > 0 ? sessionState : null));
  if (!state || !isForeground) return null;

  const now = getServerTime();
  const requests = state.openRequests
    .filter(({ clientId }) => clientIds.includes(clientId))
    .filter((request) => getUnattendedReason(request, state.directory, now));
  if (requests.length === 0) return null;

  const { title, body, requestClientId } = createUnattendedNotification(requests, state, now);
  return {
    id: `unattended/${clientIds.join()}`,
    message: title,
    detail: body,
    action: { label: "View", onPress: () => store.setState({ destination: { requestClientId } }) },
    onDismiss: () => store.setState({ unattendedClientIds: [] }),
  };
};
