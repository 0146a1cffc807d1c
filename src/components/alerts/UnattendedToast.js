import { useStore } from "zustand";
import { formatRequestTitle } from "../../domain/requestLabels";
import { formatUnattendedTitle } from "../../domain/unattendedLabels";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useRuntime } from "../../hooks/useRuntime";
import { useDirectory, useSession, useSessionState } from "../../hooks/useSession";
import Toast from "../common/Toast";

/** Tells a sender that nobody can answer the request that `planUnattendedAlert` selected, while that is true. */
const UnattendedToast = () => {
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
  return (
    <Toast
      key={clientId}
      message={title}
      detail={formatRequestTitle(request, directory)}
      action={{
        label: "View",
        onPress: () => store.setState({ destination: { requestClientId: clientId } }),
      }}
      onDismiss={() => store.setState({ unattendedClientId: null })}
    />
  );
};

export default UnattendedToast;
