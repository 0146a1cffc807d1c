import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { createPairingCode } from "../../services/pairingService";
import { useSession } from "../useSession";

/** A query that issues a code on mount, and a new one on each `refetch`. */
export const usePairingCode = ({ memberId, roomId }) => {
  const { httpClient } = useSession();
  return useQuery({
    // A code works once, so no later component may read it from the cache.
    queryKey: ["pairingCode", useId()],
    queryFn: () => createPairingCode(httpClient, { memberId, roomId }),
    gcTime: 0,
  });
};
