import { useQuery } from "@tanstack/react-query";
import { lookUpInvite } from "../../services/sessionService";
import { useRuntime } from "../useRuntime";

export const useInviteLookup = (token) => {
  const { httpClient } = useRuntime().client;
  return useQuery({ queryKey: ["inviteLookup", token], queryFn: () => lookUpInvite(httpClient, token) });
};
