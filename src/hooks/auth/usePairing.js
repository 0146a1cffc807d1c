import { useMutation } from "@tanstack/react-query";
import { createHttpClient } from "../../services/httpClient";
import { pairDevice } from "../../services/pairingService";
import { useRuntime } from "../useRuntime";

/** A mutation that takes a pairing code, and replaces any current session with one on `serverUrl`. */
export const usePairing = (serverUrl, { onPaired } = {}) => {
  const { client } = useRuntime();
  return useMutation({
    mutationFn: (code) =>
      client.replaceSession(
        (deviceIds) => pairDevice(createHttpClient({ serverUrl }), { code, ...deviceIds }),
        serverUrl,
      ),
    onSuccess: onPaired,
  });
};
