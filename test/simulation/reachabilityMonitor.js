import { MINUTE_MS } from "../../src/constants/durations";

const REPORT_TIMEOUT_MS = 2 * MINUTE_MS;

// These two rules are written apart from `src/domain/reachability.js`, which is under test.
const isReachable = ({ active, isConnected, offDutyUntil }) => active && isConnected && offDutyUntil === null;

const hasNoReachableRecipient = (request, membersById) =>
  request.status === "waiting" &&
  request.recipientIds.length > 0 &&
  request.targetMemberId !== request.senderId &&
  !request.recipientIds.some((id) => id !== request.senderId && isReachable(membersById[id]));

/** Finds the Waiting requests without a reachable recipient, from the state of the clinic's silent phone. */
export const createReachabilityMonitor = ({ silentPhone, actors }) => {
  const unreachableClientIds = new Set();
  const overdueClientIds = new Set();
  // By `clientId`, since when a request has had no reachable recipient and no report.
  let unreportedTimes = new Map();

  // An off-duty sender gets no alert of any kind.
  const wasSenderTold = ({ clientId, senderId }, membersById) =>
    membersById[senderId].offDutyUntil !== null ||
    actors.some(
      ({ member, unattendedClientIds }) => member.id === senderId && unattendedClientIds.has(clientId),
    );

  /** Returns the `clientId` of each request whose sender has still to be told. */
  const checkRequests = () => {
    const { openRequests, directory } = silentPhone.getState();
    const previousTimes = unreportedTimes;
    unreportedTimes = new Map();
    for (const request of openRequests) {
      if (!hasNoReachableRecipient(request, directory.membersById)) continue;
      unreachableClientIds.add(request.clientId);
      if (wasSenderTold(request, directory.membersById)) continue;
      const startTime = previousTimes.get(request.clientId) ?? Date.now();
      unreportedTimes.set(request.clientId, startTime);
      if (Date.now() - startTime >= REPORT_TIMEOUT_MS) overdueClientIds.add(request.clientId);
    }
    return [...unreportedTimes.keys()];
  };

  return { unreachableClientIds, overdueClientIds, checkRequests };
};
