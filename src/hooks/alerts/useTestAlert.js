import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../domain/errorMessages";
import { sendTestAlert } from "../../services/prefsService";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

const NO_SOCKET_MESSAGE =
  "No live connection, so the test can’t arrive. Signals may be up to 30 seconds late";

/** Asks the server to alert the device `deviceId`, and reports the outcome in a toast. */
export const useTestAlert = (deviceId) => {
  const session = useSession();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendTestAlert(session.httpClient, deviceId),
    onSuccess: () => {
      const hasSocket = session.store.getState().connectionStatus === "online";
      showToast({ message: hasSocket ? "Test alert sent" : NO_SOCKET_MESSAGE });
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
  return { sendTestAlert: mutate, isSending: isPending };
};
