import { useNavigation } from "@react-navigation/native";
import { useRuntime } from "../useRuntime";
import { useServerCheck } from "./useServerCheck";

/** `selectServer(serverUrl)` checks and selects the server, and then shows `nextRoute`, or goes back. */
export const useServerSelection = (nextRoute) => {
  const navigation = useNavigation();
  const { client } = useRuntime();
  const check = useServerCheck();

  const handleSuccess = (_, serverUrl) => {
    client.signInState.update({ serverUrl });
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  };

  return {
    // A callback that is passed to `mutate` is not called after unmount, so Back cancels the selection.
    selectServer: (serverUrl) => check.mutate(serverUrl, { onSuccess: handleSuccess }),
    isChecking: check.isPending,
    error: check.error,
    clearError: check.reset,
  };
};
