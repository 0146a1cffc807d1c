import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getRequest } from "../../services/requestService";
import { useIsOffline } from "../useConnection";
import { useSession } from "../useSession";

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
