import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../domain/errorMessages";
import { useRuntime } from "../useRuntime";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Sends a test alert to the device `deviceId`, and shows the result in a toast. `onConfirmed` is called only
 * if that device would have confirmed a signal.
 */
export const useTestAlert = (deviceId, { onConfirmed } = {}) => {
  const { deviceAlerts, watchRelay } = useRuntime();
  const { device } = useSession();
  const showToast = useToast();

  const showResult = (problems) => {
    if (problems.length > 0) {
      showToast({ message: "You could miss signals", detail: problems.join(" ") });
      return;
    }
    showToast({ message: "Test alert sent" });
    onConfirmed?.();
  };

  const { mutate, isPending } = useMutation({
    mutationFn: deviceId === device.watchId ? watchRelay.runTestAlert : deviceAlerts.runTestAlert,
    onSuccess: showResult,
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
  return { sendTestAlert: () => mutate(), isSending: isPending };
};
