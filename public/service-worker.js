// Passes a click on a notification to the page. It caches nothing and handles no network request.

// Clicks that wait for the page that they opened.
const pendingResponses = [];

const handleClick = async ({ action, notification }) => {
  const response = { ...notification.data, action, pressedAt: Date.now() };
  const [pages, locks] = await Promise.all([
    self.clients.matchAll({ type: "window", includeUncontrolled: true }),
    navigator.locks.query(),
  ]);
  if (pages.length === 0) {
    pendingResponses.push(response);
    await self.clients.openWindow(self.registration.scope);
    return;
  }

  for (const page of pages) page.postMessage(response);
  if (action) return;

  notification.close();
  const activePage = pages.find(({ id }) => locks.held.some(({ clientId }) => clientId === id));
  await (activePage ?? pages[0]).focus();
};

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("notificationclick", (event) => event.waitUntil(handleClick(event)));
// A page's only message says that it has subscribed.
self.addEventListener("message", ({ source: page }) => {
  for (const response of pendingResponses.splice(0)) page.postMessage(response);
});
