import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { SECOND_MS } from "../../constants/durations";
import { useUnattendedToast } from "../../hooks/alerts/useUnattendedToast";
import { useRejectionToast } from "../../hooks/queue/useRejectionToast";
import { useRuntime } from "../../hooks/useRuntime";
import { ToastContext, VisibleToastContext } from "../../hooks/useToast";

const TOAST_DURATION_MS = 6 * SECOND_MS;

/** Holds the one toast that the focused screen shows. A rejected action has priority. */
const ToastProvider = ({ children }) => {
  const { scheduler, createId } = useRuntime().adapters;
  const [toast, setToast] = useState(null);
  const rejectionToast = useRejectionToast();
  const unattendedToast = useUnattendedToast();
  const visibleToast = rejectionToast ?? toast ?? unattendedToast;
  const visibleToastId = visibleToast?.id;

  const showToast = useCallback(
    (content) => {
      const id = createId();
      // A toast's action can show the next toast before `onDismiss` is called.
      const onDismiss = () => setToast((currentToast) => (currentToast?.id === id ? null : currentToast));
      setToast(content && { ...content, id, onDismiss });
    },
    [createId],
  );

  // The Pending toast of an action must not reappear after the toast of its rejection.
  if (rejectionToast && toast) setToast(null);

  const dismissVisibleToast = useEffectEvent(() => visibleToast?.onDismiss());
  useEffect(() => {
    if (!visibleToastId) return undefined;
    return scheduler.schedule(() => dismissVisibleToast(), TOAST_DURATION_MS);
  }, [scheduler, visibleToastId]);

  return (
    <ToastContext value={showToast}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ToastContext>
  );
};

export default ToastProvider;
