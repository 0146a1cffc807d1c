import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

/** Selects from `{ serverUrl, codeRequest, signOutReport }`. */
export const useSignInState = (selector) => useStore(useRuntime().client.signInState.store, selector);

/**
 * Returns a function that gives the server of a `SignInLink`, and whether it differs from the selected one.
 * A browser always uses the server that served its page.
 */
export const useLinkServer = () => {
  const { canChangeServer } = useRuntime().adapters;
  const selectedServerUrl = useSignInState((state) => state.serverUrl);
  return (link) => {
    const serverUrl = canChangeServer && link.serverUrl ? link.serverUrl : selectedServerUrl;
    return { serverUrl, isNewServer: serverUrl !== selectedServerUrl };
  };
};
