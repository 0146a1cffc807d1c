// The part of the service worker that passes a click on a notification to the page.

// src/adapters/browser/browserResponses.js reads this cache, and deletes each click that it has handled.
const CLICK_CACHE_NAME = "roomcue-notification-clicks";

/** The browser can stop this worker before a page has loaded, so a click is not kept in memory. */
const storeClick = async (click) => {
  const cache = await self.caches.open(CLICK_CACHE_NAME);
  await cache.put(`/${click.clientId}`, new Response(JSON.stringify(click)));
};

const handleClick = async ({ action, notification }) => {
  const click = { ...notification.data, action, pressedAt: Date.now(), clientId: crypto.randomUUID() };
  // An open page still receives the click when the storage is full.
  await storeClick(click).catch((error) => console.error("Storing a notification click failed", error));

  const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (pages.length === 0) {
    await self.clients.openWindow(self.registration.scope);
    return;
  }

  for (const page of pages) page.postMessage(click);
  if (action) return;

  notification.close();
  const locks = await navigator.locks.query();
  const activePage = pages.find(({ id }) => locks.held.some(({ clientId }) => clientId === id));
  await (activePage ?? pages[0]).focus();
};

self.addEventListener("notificationclick", (event) => event.waitUntil(handleClick(event)));
