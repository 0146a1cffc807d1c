import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { listInvites, resendInvite, revokeInvite } from "../../services/inviteService";
import { INVITES_QUERY_KEY } from "../../sync/session";
import { useServerAction } from "../useServerAction";
import { useServerMutation } from "../useServerMutation";
import { useSession, useSessionState } from "../useSession";

/** The office's unused invites, expired ones included. For admins only. */
export const useInvites = () => {
  const { httpClient } = useSession();
  const lastSyncedAt = useSessionState((state) => state.lastSyncedAt);
  const { data, isError, refetch } = useQuery({
    queryKey: INVITES_QUERY_KEY,
    queryFn: () => listInvites(httpClient),
  });

  // Every sync refetches them too, which covers this device's own changes and the events that it missed.
  useEffect(() => {
    refetch();
  }, [lastSyncedAt, refetch]);

  return { invites: data ?? [], isError, refetch };
};

/** The mutation's `data` is the invite with its new link. */
export const useResendInvite = ({ id }) => useServerMutation((httpClient) => resendInvite(httpClient, id));

export const useRevokeInvite = () => {
  const { runAction } = useServerAction();
  return ({ id, email }) =>
    runAction({
      callServer: async (httpClient) => {
        await revokeInvite(httpClient, id);
        return `Revoked the invite for ${email}`;
      },
    });
};
