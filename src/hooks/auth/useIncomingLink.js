import { useCallback, useEffect, useState } from "react";
import { parseIncomingUrl } from "../../domain/signInLinks";
import { useRuntime } from "../useRuntime";

/** Returns the `SignInLink` that the system last passed to the app, until `clearLink` is called. */
export const useIncomingLink = () => {
  const { links } = useRuntime().adapters;
  const [link, setLink] = useState(() => parseIncomingUrl(links.getInitialUrl()));

  useEffect(
    () => links.subscribe((url) => setLink((previousLink) => parseIncomingUrl(url) ?? previousLink)),
    [links],
  );

  // Keeps the link's secret out of a browser's history and bookmarks.
  useEffect(() => {
    if (link) links.clearInitialUrl();
  }, [link, links]);

  const clearLink = useCallback(() => setLink(null), []);

  return { link, clearLink };
};
