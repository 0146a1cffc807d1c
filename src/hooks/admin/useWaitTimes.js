import { useQuery } from "@tanstack/react-query";
import { getWaitTimes } from "../../services/reportService";
import { useIsOffline } from "../useConnection";
import { useSession } from "../useSession";

const fetchReports = async (httpClient, period) => {
  const [report, previousReport] = await Promise.all([
    getWaitTimes(httpClient, period),
    getWaitTimes(httpClient, period.previous),
  ]);
  return { report, previousReport };
};

/** Fetches `{ report, previousReport }` on mount, when `period` changes, and when the connection returns. */
export const useWaitTimes = (period) => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: ["waitTimes", period],
    queryFn: () => fetchReports(httpClient, period),
    enabled: !useIsOffline(),
    gcTime: 0,
  });
};
