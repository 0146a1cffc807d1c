import application from "../../constants/application.json";

/** Chrome opens the Android app, or stays on this activation link when the app is not installed. */
const openActivationInApp = (token) => {
  const { scheme, androidPackage } = application;
  const fallbackUrl = encodeURIComponent(new URL(`activate#token=${token}`, window.location.href));
  window.location.assign(
    `intent://activate?token=${token}#Intent;scheme=${scheme};package=${androidPackage};S.browser_fallback_url=${fallbackUrl};end`,
  );
};

export const browserLinks = {
  getInitialUrl: () => window.location.href,
  // Keeps the token out of the history and of bookmarks.
  clearInitialUrl: () => window.history.replaceState(null, "", "./"),
  subscribe: (listener) => {
    const handleHashChange = () => listener(window.location.href);
    window.addEventListener("hashchange", handleHashChange);
    return () => window.removeEventListener("hashchange", handleHashChange);
  },
  openActivationInApp: navigator.userAgent.includes("Android") ? openActivationInApp : null,
};
