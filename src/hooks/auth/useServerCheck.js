import { useMutation } from "@tanstack/react-query";
import { checkServer } from "../../services/serverService";
import { useRuntime } from "../useRuntime";

/** A mutation that takes a `serverUrl`, and succeeds if this app can use that server. */
export const useServerCheck = () => {
  const { isHttpAllowed } = useRuntime().adapters;
  return useMutation({ mutationFn: (serverUrl) => checkServer(serverUrl, { isHttpAllowed }) });
};
