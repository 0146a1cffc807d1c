import { useCallback, useEffect, useState } from "react";
import { parseOpenedUrl } from "../../domain/signInLinks";
import { useRuntime } from "../useRuntime";

/** Returns the `SignInLink` that opened the app, until `clearLink` is called. */
export const useOpenedLink = () => {
  const { links } = useRuntime().adapters;
  const [link, setLink] = useState(() => parseOpenedUrl(links.getInitialUrl()));

  useEffect(
    () => links.subscribe((url) => setLink((previousLink) => parseOpenedUrl(url) ?? previousLink)),
    [links],
  );

  // Keeps the link's secret out of a browser's history and bookmarks.
  useEffect(() => {
    if (link) links.clearInitialUrl();
  }, [link, links]);

  const clearLink = useCallback(() => setLink(null), []);

  return { link, clearLink };
};
