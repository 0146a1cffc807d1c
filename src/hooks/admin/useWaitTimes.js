import { useQuery } from "@tanstack/react-query";
import { getWaitTimes } from "../../services/reportService";
import { useIsOffline } from "../useConnection";
import { useSession } from "../useSession";

/** Fetches the report whenever it is opened, and when the connection returns. */
export const useWaitTimes = (dayCount) => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: ["waitTimes", dayCount],
    queryFn: () => getWaitTimes(httpClient, dayCount),
    enabled: !useIsOffline(),
    gcTime: 0,
  });
};
