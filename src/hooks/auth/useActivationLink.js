import { useCallback, useEffect, useState } from "react";
import { parseActivationToken } from "../../domain/activationInput";
import { lookUpInvite } from "../../services/sessionService";
import { useRuntime } from "../useRuntime";
import { useSignOut } from "./useSignOut";

/** Returns the token of the activation link that opened the app, until `clearToken` is called. */
export const useActivationLink = () => {
  const { links } = useRuntime().adapters;
  const [token, setToken] = useState(() => parseActivationToken(links.getInitialUrl()));

  useEffect(
    () => links.subscribe((url) => setToken((previousToken) => parseActivationToken(url) ?? previousToken)),
    [links],
  );

  const clearToken = useCallback(() => {
    links.clearInitialUrl();
    setToken(null);
  }, [links]);

  return { token, clearToken };
};

/** Offers to sign out when a link that is still valid is opened on a device where someone is signed in. */
export const useActivationSignOutPrompt = ({ token, clearToken }) => {
  const { client } = useRuntime();
  const signOut = useSignOut();

  useEffect(() => {
    if (!token) return;
    const confirmSignOut = async ({ officeName }) => {
      const isSignedOut = await signOut({
        title: `Join ${officeName}?`,
        message: "To use this link, sign out on this device first.",
      });
      if (!isSignedOut) clearToken();
    };
    lookUpInvite(client.httpClient, token).then(confirmSignOut, clearToken);
  }, [clearToken, client, signOut, token]);
};
