import { useCallback } from "react";
import { getReceivedRequests } from "../../domain/requestRules";
import { useOpenRequest } from "../../hooks/queue/useOpenRequest";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSessionState } from "../../hooks/useSession";
import ReceivedRow from "./ReceivedRow";
import RequestGrid from "./RequestGrid";
import RequestList from "./RequestList";

/** It alone subscribes to the requests, so that an event does not render the screen around it. */
const ReceivedQueue = ({ filter, header, emptyState }) => {
  const requests = useSessionState(({ openRequests, member }) =>
    filter === "member" ? getReceivedRequests(openRequests, member.id) : openRequests,
  );
  const openRequest = useOpenRequest();
  const RequestCollection = useIsWideLayout() ? RequestGrid : RequestList;

  const renderItem = useCallback(
    ({ item }) => <ReceivedRow request={item} onOpen={openRequest} />,
    [openRequest],
  );

  return (
    <RequestCollection items={requests} renderItem={renderItem} header={header} emptyState={emptyState} />
  );
};

export default ReceivedQueue;
