// Passes a click on a notification to the page. It caches nothing and handles no network request.

const handleClick = async ({ action, notification }) => {
  const [pages, locks] = await Promise.all([
    self.clients.matchAll({ type: "window", includeUncontrolled: true }),
    navigator.locks.query(),
  ]);
  // Without a page there is no outbox, so the app opens and shows the request still Waiting.
  if (pages.length === 0) {
    await self.clients.openWindow(self.registration.scope);
    return;
  }

  const response = { ...notification.data, action: action || "open", pressedAt: Date.now() };
  for (const page of pages) page.postMessage(response);
  if (action) return;

  notification.close();
  const activePage = pages.find(({ id }) => locks.held.some(({ clientId }) => clientId === id));
  await (activePage ?? pages[0]).focus();
};

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("notificationclick", (event) => event.waitUntil(handleClick(event)));
