/** Resolves when the service worker has cached the export and controls `page`. */
export const waitForServiceWorker = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

/** Terminates the service worker, as the browser does with an idle one. The next event starts it again. */
export const stopServiceWorker = async (page) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("ServiceWorker.enable");
  await devTools.send("ServiceWorker.stopAllWorkers");
};

/** Resolves to the path of every entry in the caches of the page's origin. */
export const listCachedPaths = (page) =>
  page.evaluate(async () => {
    const paths = [];
    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      for (const { url } of await cache.keys()) paths.push(new URL(url).pathname);
    }
    return paths;
  });
