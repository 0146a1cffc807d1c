import { memo } from "react";
import { useAllowedActions, useRequestLabels } from "../../hooks/queue/useRequests";
import AnswerButtons from "./AnswerButtons";
import RequestCard from "./RequestCard";

const ReceivedRow = ({ request, onOpen }) => {
  const labels = useRequestLabels(request);
  const canAnswer = useAllowedActions(request).includes("done");
  const destination = (!canAnswer && labels.assigneeText) || labels.targetText;

  return (
    <RequestCard
      request={request}
      labels={labels}
      summary={`From ${labels.senderName} · ${destination}`}
      onPress={() => onOpen(request)}
    >
      {canAnswer && <AnswerButtons request={request} labels={labels} />}
    </RequestCard>
  );
};

export default memo(ReceivedRow);
