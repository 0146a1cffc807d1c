import { getOfficeDate } from "../utils/time";
import { isOpen, isTimed, sortInQueueOrder } from "./requestRules";

const getEndTime = ({ doneAt, cancelledAt }) => Date.parse(doneAt ?? cancelledAt);

/** Returns the timed requests, the next one to alert first. */
export const getTimedRequests = (requests) =>
  requests.filter(isTimed).sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));

/** Groups a member's own requests for Sent. The ended ones are those of the office's day, latest first. */
export const groupSentRequests = (requests, timeZone, now) => {
  const today = getOfficeDate(now, timeZone);
  const endedRequests = requests
    .filter((request) => !isOpen(request) && getOfficeDate(getEndTime(request), timeZone) >= today)
    .sort((left, right) => getEndTime(right) - getEndTime(left));

  return {
    openRequests: sortInQueueOrder(requests.filter((request) => isOpen(request) && !isTimed(request))),
    timedRequests: getTimedRequests(requests),
    cancelledRequests: endedRequests.filter(({ status }) => status === "cancelled"),
    doneRequests: endedRequests.filter(({ status }) => status === "done"),
  };
};
