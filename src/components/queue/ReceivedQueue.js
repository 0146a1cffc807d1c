import { getReceivedRequests, isTimed } from "../../domain/requestRules";
import { getTimedRequests } from "../../domain/requestSections";
import { useSessionState } from "../../hooks/useSession";
import RequestCollection from "./RequestCollection";
import RequestRow from "./RequestRow";

/** Subscribes to the requests in place of `ReceivedScreen`, so that an event does not render that screen. */
const ReceivedQueue = ({ filter, header, emptyState }) => {
  const requests = useSessionState(({ openRequests, member }) =>
    filter === "member" ? getReceivedRequests(openRequests, member.id) : openRequests,
  );
  const view = filter === "member" ? "recipient" : "office";
  const renderItem = (request) => <RequestRow request={request} view={view} />;

  return (
    <RequestCollection
      sections={[
        { items: requests.filter((request) => !isTimed(request)), renderItem },
        { title: "Timers", items: getTimedRequests(requests), renderItem },
      ]}
      header={header}
      emptyState={emptyState}
    />
  );
};

export default ReceivedQueue;
