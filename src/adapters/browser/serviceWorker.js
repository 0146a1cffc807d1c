/** The path below which the server mounts the web app. It is empty for the dev entry. */
export const BASE_PATH = process.env.EXPO_BASE_URL ?? "";

/**
 * Resolves to the registration. The worker serves the app's files while the server is down, and only its
 * notifications can have buttons and remain after a reload. Only the first registration needs the server.
 */
export const registerServiceWorker = () => navigator.serviceWorker.register(`${BASE_PATH}/service-worker.js`);

/** Rejects if the first installation fails, where `ready` alone would never settle and block every later alert. */
export const getActiveRegistration = async () => {
  const { installing: installingWorker } = await registerServiceWorker();
  return new Promise((resolve, reject) => {
    navigator.serviceWorker.ready.then(resolve);
    installingWorker?.addEventListener("statechange", () => {
      if (installingWorker.state === "redundant") reject(new Error("Installing the service worker failed"));
    });
  });
};
