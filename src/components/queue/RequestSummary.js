import { FALLBACK_LABELS } from "../../domain/requestProgress";
import { summarizeRequest } from "../../domain/requestSummary";
import { useTimedSessionState } from "../../hooks/useServerTime";
import { useUnknownValueLog } from "../../hooks/useUnknownValueLog";
import CardLine from "./CardLine";

const RequestSummary = ({ request, view }) => {
  const { text, icon, warningText, warningIcon } = useTimedSessionState((state, now) =>
    summarizeRequest(request, view, state, now),
  );
  useUnknownValueLog("fallbackReason", request.fallbackReason, FALLBACK_LABELS);

  return (
    <>
      {text && <CardLine icon={icon}>{text}</CardLine>}
      {warningText && (
        <CardLine icon={warningIcon} intent="warning">
          {warningText}
        </CardLine>
      )}
    </>
  );
};

export default RequestSummary;
