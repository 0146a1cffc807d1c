export const browserLinks = {
  getInitialUrl: () => window.location.href,
  // Keeps the token out of the history and of bookmarks.
  clearInitialUrl: () => window.history.replaceState(null, "", "./"),
  subscribe: (listener) => {
    const handleHashChange = () => listener(window.location.href);
    window.addEventListener("hashchange", handleHashChange);
    return () => window.removeEventListener("hashchange", handleHashChange);
  },
};
