import { useNavigation } from "@react-navigation/native";
import { useRuntime } from "../useRuntime";
import { useServerCheck } from "./useServerCheck";

const WELCOME_ROUTE = { name: "Welcome" };

/** `selectServer(serverUrl)` checks and selects the server, and then shows `nextRoute`, or Welcome. */
export const useServerSelection = (nextRoute) => {
  const navigation = useNavigation();
  const { client } = useRuntime();
  const check = useServerCheck();

  const handleSuccess = (_, serverUrl) => {
    client.signInState.update({ serverUrl });
    // No earlier screen stays in the stack, where it could send its token or code to the new server.
    navigation.reset({ routes: nextRoute ? [WELCOME_ROUTE, nextRoute] : [WELCOME_ROUTE] });
  };

  return {
    // A callback that is passed to `mutate` is not called after unmount, so Back cancels the selection.
    selectServer: (serverUrl) => check.mutate(serverUrl, { onSuccess: handleSuccess }),
    isChecking: check.isPending,
    error: check.error,
    clearError: check.reset,
  };
};
