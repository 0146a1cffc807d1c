import { memo } from "react";
import { useAllowedActions } from "../../hooks/queue/useRequests";
import { useTransitionRequest } from "../../hooks/queue/useTransitionRequest";
import RequestRow from "./RequestRow";
import SwipeToCancel from "./SwipeToCancel";

const SentRow = ({ request }) => {
  const transitionRequest = useTransitionRequest();
  const canCancel = useAllowedActions(request).includes("cancel");
  return (
    <SwipeToCancel isEnabled={canCancel} onCancel={() => transitionRequest(request, "cancel")}>
      {(isSwiping) => <RequestRow request={request} view="sender" isPressIgnored={isSwiping} />}
    </SwipeToCancel>
  );
};

export default memo(SentRow);
