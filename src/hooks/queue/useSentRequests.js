import { useMemo } from "react";
import { isExpired, isOpen, sortInQueueOrder } from "../../domain/requestRules";
import { getOfficeDate } from "../../utils/time";
import { useServerMinute } from "../useServerTime";
import { useSessionState } from "../useSession";
import { useOwnRequests } from "./useRequests";

const getEndTime = ({ doneAt, cancelledAt }) => Date.parse(doneAt ?? cancelledAt);

/** The member's open requests in queue order, and those that were done or expired today, latest first. */
export const useSentRequests = () => {
  const sentRequests = useOwnRequests();
  const timeZone = useSessionState(({ directory }) => directory.office.timeZone);
  const today = getOfficeDate(useServerMinute(), timeZone);

  return useMemo(
    () => ({
      openRequests: sortInQueueOrder(sentRequests.filter(isOpen)),
      endedRequests: sentRequests
        .filter((request) => request.status === "done" || isExpired(request))
        .filter((request) => getOfficeDate(getEndTime(request), timeZone) >= today)
        .sort((left, right) => getEndTime(right) - getEndTime(left)),
    }),
    [sentRequests, timeZone, today],
  );
};
