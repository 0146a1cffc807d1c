import { groupSentRequests } from "../../domain/requestSections";
import { useOwnRequests } from "../../hooks/queue/useRequests";
import { useServerMinute } from "../../hooks/useServerTime";
import { useSessionState } from "../../hooks/useSession";
import RejectedSendCard from "./RejectedSendCard";
import RequestCollection from "./RequestCollection";
import SentRow from "./SentRow";

const renderRequest = (request) => <SentRow request={request} />;

const renderRejectedSend = (rejectedSend) => <RejectedSendCard rejectedSend={rejectedSend} />;

/** Subscribes to the requests in place of `SentScreen`, so that an event does not render that screen. */
const SentQueue = ({ header, emptyState }) => {
  const rejectedSends = useSessionState((state) => state.rejectedSends);
  const timeZone = useSessionState(({ directory }) => directory.office.timeZone);
  // A send that expired in the outbox is both a rejected send and an expired request.
  const requests = useOwnRequests().filter(
    (request) => !rejectedSends.some(({ clientId }) => clientId === request.clientId),
  );
  const groups = groupSentRequests(requests, timeZone, useServerMinute());

  return (
    <RequestCollection
      sections={[
        { title: "Needs your attention", items: rejectedSends, renderItem: renderRejectedSend },
        { title: "Open", items: groups.openRequests, renderItem: renderRequest },
        { title: "Timers", items: groups.timedRequests, renderItem: renderRequest },
        { title: "Cancelled or expired today", items: groups.cancelledRequests, renderItem: renderRequest },
        { title: "Done today", items: groups.doneRequests, renderItem: renderRequest },
      ]}
      header={header}
      emptyState={emptyState}
    />
  );
};

export default SentQueue;
