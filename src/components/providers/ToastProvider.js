import { useCallback, useState } from "react";
import { getRejectionLabels } from "../../domain/rejectionLabels";
import { useToastRejection } from "../../hooks/alerts/useToastRejection";
import { useDirectory, useSession } from "../../hooks/useSession";
import { ToastContext } from "../../hooks/useToast";
import UnattendedToast from "../alerts/UnattendedToast";
import Toast from "../common/Toast";

const RejectionToast = ({ result }) => {
  const session = useSession();
  const { title, reason } = getRejectionLabels(result, useDirectory());
  return (
    <Toast message={reason} detail={title} onDismiss={() => session.markResultReported(result.clientId)} />
  );
};

/** Shows one toast at a time. Rejected actions go first, and each stays unreported until it was shown. */
const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const rejection = useToastRejection();

  const showToast = useCallback(
    (content) => setToast((previousToast) => ({ content, id: (previousToast?.id ?? 0) + 1 })),
    [],
  );

  // A toast's action can show the next toast just before this one is dismissed.
  const dismissToast = () => setToast((currentToast) => (currentToast === toast ? null : currentToast));

  // A confirmation must not come back after the rejection of the same action.
  if (rejection && toast) setToast(null);

  return (
    <ToastContext value={showToast}>
      {children}
      {rejection && <RejectionToast key={rejection.clientId} result={rejection} />}
      {toast && <Toast key={toast.id} {...toast.content} onDismiss={dismissToast} />}
      {!rejection && !toast && <UnattendedToast />}
    </ToastContext>
  );
};

export default ToastProvider;
