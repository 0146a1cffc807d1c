import { memo } from "react";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import RequestCard from "./RequestCard";
import SentSummary from "./SentSummary";
import SwipeToCancel from "./SwipeToCancel";

const SentRow = ({ request, onOpen, onCancel }) => {
  const labels = useRequestLabels(request);
  return (
    <SwipeToCancel isEnabled={request.status === "waiting"} onCancel={() => onCancel(request)}>
      {(isSwiping) => (
        <RequestCard
          request={request}
          labels={labels}
          summary={<SentSummary request={request} labels={labels} />}
          onPress={() => !isSwiping && onOpen(request)}
        />
      )}
    </SwipeToCancel>
  );
};

export default memo(SentRow);
