import application from "../../constants/application.json";
import { formatSignInLink } from "../../domain/signInLinks";
import { BASE_PATH } from "./serviceWorker";

/** Chrome passes `link` to the Android app, or loads it again when the app is not installed. */
const launchAndroidApp = (link) => {
  const { scheme, androidPackage } = application;
  const { appPath, webUrl } = formatSignInLink({ ...link, serverUrl: window.location.origin });
  window.location.assign(
    `intent://${appPath}#Intent;scheme=${scheme};package=${androidPackage};S.browser_fallback_url=${encodeURIComponent(webUrl)};end`,
  );
};

export const browserLinks = {
  getInitialUrl: () => window.location.href,
  // React Navigation identifies the history's entry by its `state`.
  clearInitialUrl: () => window.history.replaceState(window.history.state, "", `${BASE_PATH}/`),
  subscribe: (listener) => {
    const handleHashChange = () => listener(window.location.href);
    window.addEventListener("hashchange", handleHashChange);
    return () => window.removeEventListener("hashchange", handleHashChange);
  },
  launchAndroidApp,
};
