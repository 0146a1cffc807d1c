import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { SECOND_MS } from "../../constants/durations";
import { useUnattendedToast } from "../../hooks/alerts/useUnattendedToast";
import { useRejectionToast } from "../../hooks/queue/useRejectionToast";
import { useRuntime } from "../../hooks/useRuntime";
import { useSessionState } from "../../hooks/useSession";
import { ToastContext, VisibleToastContext } from "../../hooks/useToast";

const TOAST_DURATION_MS = 6 * SECOND_MS;

const resolveToast = ({ content, id, onDismiss }, state) => {
  const currentContent = typeof content === "function" ? content(state) : content;
  return currentContent && { ...currentContent, id, onDismiss };
};

/** Holds the one toast that the focused screen shows. A rejected action has priority. */
const ToastProvider = ({ children }) => {
  const { scheduler, createId } = useRuntime().adapters;
  const [toast, setToast] = useState(null);
  const currentToast = useSessionState((state) => toast && resolveToast(toast, state));
  const rejectionToast = useRejectionToast();
  const unattendedToast = useUnattendedToast();
  const visibleToast = rejectionToast ?? currentToast ?? unattendedToast;
  const visibleToastId = visibleToast?.id;

  const showToast = useCallback(
    (content) => {
      const id = createId();
      // A toast's action can show the next toast before `onDismiss` is called.
      const onDismiss = () => setToast((latestToast) => (latestToast?.id === id ? null : latestToast));
      setToast(content && { content, id, onDismiss });
    },
    [createId],
  );

  // A toast that a rejection has replaced does not reappear after it.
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
