// public/notification-clicks.js stores each click in this cache before it passes the click to the app's tabs.
const CLICK_CACHE_NAME = "roomcue-notification-clicks";

const listStoredClicks = async () => {
  const cache = await caches.open(CLICK_CACHE_NAME);
  const entries = await cache.matchAll();
  const clicks = await Promise.all(entries.map((entry) => entry.json()));
  return clicks.sort((left, right) => left.pressedAt - right.pressedAt);
};

const deleteStoredClick = async ({ clientId }) => {
  const cache = await caches.open(CLICK_CACHE_NAME);
  await cache.delete(`/${clientId}`);
};

export const createBrowserResponses = (logError) => ({
  subscribe: (listener) => {
    /** A click is deleted only after `listener` has stored it, and its `clientId` makes a repetition idempotent. */
    const reportClick = async (click) => {
      try {
        await listener(click);
        await deleteStoredClick(click);
      } catch (error) {
        logError(error, `Handling the notification action ${click.action} failed`);
      }
    };

    const reportStoredClicks = async () => {
      for (const click of await listStoredClicks()) await reportClick(click);
    };

    const handleMessage = ({ data }) => reportClick(data);
    navigator.serviceWorker.addEventListener("message", handleMessage);
    reportStoredClicks().catch((error) => logError(error, "Reading the stored notification clicks failed"));
    return () => navigator.serviceWorker.removeEventListener("message", handleMessage);
  },
});
