import { useMemo } from "react";
import { getRecentSends } from "../../domain/recentSends";
import { useOwnRequests } from "../queue/useRequests";
import { useServerMinute } from "../useServerTime";
import { useSessionState } from "../useSession";

export const useRecentSends = () => {
  const state = useSessionState(({ sendHistory, directory, member }) => ({ sendHistory, directory, member }));
  const requests = useOwnRequests();
  const now = useServerMinute();
  return useMemo(() => getRecentSends({ ...state, requests }, now), [now, requests, state]);
};
