import { useStore } from "zustand";
import { formatRequestTitle } from "../../domain/requestLabels";
import { formatUnattendedTitle } from "../../domain/unattendedLabels";
import { useIsForeground } from "../useIsForeground";
import { useRuntime } from "../useRuntime";
import { useDirectory, useSession, useSessionState } from "../useSession";

/** Returns the toast for the request that `planUnattendedAlert` selected while nobody can answer it, or null. */
export const useUnattendedToast = () => {
  const { store } = useRuntime().deviceAlerts;
  const { getServerTime } = useSession();
  const directory = useDirectory();
  const isForeground = useIsForeground();
  const clientId = useStore(store, (state) => state.unattendedClientId);
  const request = useSessionState(({ openRequests }) =>
    openRequests.find((item) => item.clientId === clientId),
  );

  const title = request && formatUnattendedTitle(request, directory, getServerTime());
  if (!title || !isForeground) return null;
  return {
    id: `unattended/${clientId}`,
    message: title,
    detail: formatRequestTitle(request, directory),
    action: { label: "View", onPress: () => store.setState({ destination: { requestClientId: clientId } }) },
    onDismiss: () => store.setState({ unattendedClientId: null }),
  };
};
