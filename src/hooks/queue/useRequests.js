import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getRequest } from "../../services/requestService";
import { getRequestLabels } from "../../utils/requestLabels";
import {
  getAllowedActions,
  getWaitingRequests,
  isExpired,
  isOpen,
  sortInQueueOrder,
} from "../../utils/requestRules";
import { getOfficeDate } from "../../utils/time";
import { useIsOffline } from "../useConnection";
import { useServerMinute } from "../useServerTime";
import { useSession, useSessionState } from "../useSession";

const getEndTime = ({ doneAt, cancelledAt }) => Date.parse(doneAt ?? cancelledAt);

export const useRequestLabels = (request) =>
  useSessionState(({ directory, member }) => getRequestLabels(request, directory, member.id));

export const useAllowedActions = (request) =>
  useSessionState(({ member }) => getAllowedActions(request, member));

export const useWaitingCount = () =>
  useSessionState(({ openRequests, member }) => getWaitingRequests(openRequests, member.id).length);

export const useOwnRequests = () =>
  useSessionState(({ requests, member }) => requests.filter(({ senderId }) => senderId === member.id));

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

/** Fetches the request's history, again whenever the request changes or the connection returns. */
export const useRequestEvents = ({ id, version }) => {
  const { httpClient } = useSession();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ["requestEvents", id, version],
    queryFn: async () => (await getRequest(httpClient, id)).events,
    enabled: id !== null && !isOffline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
