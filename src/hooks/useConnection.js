import { useMutation } from "@tanstack/react-query";
import { useSession, useSessionState } from "./useSession";

export const useIsOffline = () => useSessionState((state) => state.connectionStatus === "offline");

export const useReconnect = () => {
  const session = useSession();
  const { mutate, isPending } = useMutation({ mutationFn: () => session.reconnect() });
  return { reconnect: mutate, isReconnecting: isPending };
};
