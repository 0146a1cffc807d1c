import { useCallback } from "react";
import { formatRequestTitle } from "../../domain/requestLabels";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** Returns a stable function that cancels a request and says so, because its row disappears. */
export const useCancelRequest = () => {
  const session = useSession();
  const showToast = useToast();
  return useCallback(
    (request) => {
      const { directory, connectionStatus } = session.store.getState();
      const title = formatRequestTitle(request, directory);
      session.transitionRequest(request.clientId, "cancel");
      showToast({
        message:
          connectionStatus === "offline"
            ? `${title} will be cancelled when you’re online`
            : `Cancelled ${title}`,
      });
    },
    [session, showToast],
  );
};
