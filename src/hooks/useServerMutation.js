import { useMutation } from "@tanstack/react-query";
import { useSession } from "./useSession";

/** A mutation of `callServer(httpClient, variables)` that succeeds only once the lists show its result. */
export const useServerMutation = (callServer, { onSuccess, onError } = {}) => {
  const session = useSession();
  return useMutation({
    mutationFn: async (variables) => {
      const response = await callServer(session.httpClient, variables);
      await session.refresh();
      return response;
    },
    onSuccess,
    onError: (error) => {
      // The error can mean stale lists or a lost connection, and a refresh detects both.
      session.refresh();
      onError?.(error);
    },
  });
};
