import { useQuery } from "@tanstack/react-query";
import { createHttpClient } from "../../services/httpClient";
import { lookUpInvite } from "../../services/sessionService";

export const useInviteLookup = (serverUrl, token) =>
  useQuery({
    queryKey: ["inviteLookup", serverUrl, token],
    queryFn: () => lookUpInvite(createHttpClient({ serverUrl }), token),
    gcTime: 0,
  });
