import { findFocusedRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { parseIncomingUrl } from "../domain/signInLinks";
import { useRuntime } from "../hooks/useRuntime";

/** Returns the routes that lead to `path`. For `/settings/rooms` they are Settings and Rooms. */
const listRoutes = (path, linking) => {
  const findRoute = (routePath) => findFocusedRoute(linking.getStateFromPath(routePath));
  const lastRoute = findRoute(path);
  const segments = path.split("/");
  const parentRoutes = segments
    .map((_, index) => findRoute(segments.slice(0, index).join("/")))
    .filter(({ name }) => name !== "NotFound" && name !== lastRoute.name);
  return [...parentRoutes, lastRoute];
};

/** `linking` writes the history asynchronously, within the task that emits the next `state` event. */
const waitForHistoryEntry = (navigationRef) =>
  new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener("state", () => {
      unsubscribe();
      setTimeout(resolve);
    });
  });

/**
 * Navigates from the first tab to the address that the page was loaded with. It adds one route at a time, so that
 * each gets an entry in the browser's history, and Back stays in the app after a reload or from a bookmark.
 */
export const useInitialAddress = ({ navigationRef, isReady, linking, tabNames }) => {
  const { page, links, logError } = useRuntime().adapters;
  const initialUrlRef = useRef(null);

  // A layout effect runs after the previous session's cleanup, and before `linking` rewrites the address.
  useLayoutEffect(() => {
    if (!page) return;
    initialUrlRef.current = links.getInitialUrl();
    // The next member, or the next attempt after a render error, starts on the first tab.
    return links.clearInitialUrl;
  }, [links, page]);

  const navigateToUrl = useEffectEvent(async (url) => {
    for (const { name, params } of listRoutes(new URL(url).pathname, linking)) {
      if (name === navigationRef.getCurrentRoute().name) continue;
      if (tabNames.includes(name)) navigationRef.navigate("Queue", { screen: name });
      else navigationRef.navigate(name, params);
      await waitForHistoryEntry(navigationRef);
    }
  });

  useEffect(() => {
    const url = initialUrlRef.current;
    const isSignInLink = parseIncomingUrl(url) !== null;
    if (!isReady || !url || isSignInLink) return;
    navigateToUrl(url).catch((error) => logError(error, "Navigating to the page's address failed"));
  }, [isReady, logError]);
};
