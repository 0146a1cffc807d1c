import { createStore } from "zustand/vanilla";
import { BASE_PATH, registerServiceWorker } from "./serviceWorker";

/**
 * Tracks the server's web export. `store` has `isOutdated` when the service worker has cached another bundle
 * than the one that this page runs, so that a reload starts the new one even if the server is down again.
 */
export const createWebExport = (logError) => {
  const store = createStore(() => ({ isOutdated: false }));
  const bundlePath = document.querySelector("script[src^='/']").getAttribute("src");

  // The controller also changes at the first installation, when the page already runs the cached bundle.
  const compareBundles = async () => {
    try {
      const response = await fetch(`${BASE_PATH}/index.html`);
      const html = await response.text();
      store.setState({ isOutdated: response.ok && !html.includes(bundlePath) });
    } catch (error) {
      logError(error, "Reading the cached index.html failed");
    }
  };
  // A page that was served over plain HTTP has no `serviceWorker`.
  navigator.serviceWorker?.addEventListener("controllerchange", compareBundles);

  const checkForUpdate = async () => {
    try {
      const registration = await registerServiceWorker();
      await registration.update();
    } catch (error) {
      logError(error, "Updating the service worker failed");
    }
  };

  return { store, checkForUpdate, reload: () => window.location.reload() };
};
