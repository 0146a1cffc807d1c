import { memo } from "react";
import { useCancelRequest } from "../../hooks/queue/useCancelRequest";
import { useAllowedActions } from "../../hooks/queue/useRequests";
import RequestRow from "./RequestRow";
import SwipeToCancel from "./SwipeToCancel";

const SentRow = ({ request }) => {
  const cancelRequest = useCancelRequest();
  const canCancel = useAllowedActions(request).includes("cancel");
  return (
    <SwipeToCancel isEnabled={canCancel} onCancel={() => cancelRequest(request)}>
      {(isSwiping) => <RequestRow request={request} view="sender" isPressIgnored={isSwiping} />}
    </SwipeToCancel>
  );
};

export default memo(SentRow);
