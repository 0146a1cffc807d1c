import { NOTIFICATION_LOCK_NAME } from "../../../src/constants/webLocks";
import { waitUntil } from "../../support/waitUntil";

/** Chromium keeps an automated page visible and focused, so the page's own view of both is replaced. */
export const hideTab = (page) =>
  page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.hasFocus = () => false;
    document.dispatchEvent(new Event("visibilitychange"));
  });

export const listNotifications = (page) =>
  page.evaluate(async (lockName) => {
    const registration = await navigator.serviceWorker.ready;
    const notifications = await navigator.locks.request(lockName, () => registration.getNotifications());
    return notifications.map(({ title, body, actions, silent, requireInteraction }) => ({
      title,
      body,
      buttons: actions.map((action) => action.title),
      silent,
      requireInteraction,
    }));
  }, NOTIFICATION_LOCK_NAME);

/** Resolves to the notification `title` when the browser lists it. */
export const waitForNotification = (page, title) =>
  waitUntil(async () => (await listNotifications(page)).find((notification) => notification.title === title));

/**
 * A test cannot click the operating system's notification, so this dispatches the browser's event. An empty
 * `action` is a click on the notification itself.
 */
export const clickNotification = async (context, title, action = "") => {
  const serviceWorker = await waitUntil(() => context.serviceWorkers()[0]);
  await serviceWorker.evaluate(
    async (click) => {
      // Only a real click may open or focus a window.
      self.clients.openWindow = async () => null;
      self.WindowClient.prototype.focus = async () => null;
      const notifications = await self.registration.getNotifications();
      const notification = notifications.find((candidate) => candidate.title === click.title);
      const event = new self.NotificationEvent("notificationclick", { notification, action: click.action });
      await new Promise((resolve) => self.dispatchEvent(Object.assign(event, { waitUntil: resolve })));
    },
    { title, action },
  );
};

/** Resolves to a function that lists the names of the tones that have started since this call. */
export const recordTones = async (page) => {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedTones = [];
    HTMLMediaElement.prototype.play = async function playAndRecord() {
      await play.call(this);
      window.playedTones.push(this.src.match(/tones\/(\w+)/)[1]);
    };
  });
  return () => page.evaluate(() => window.playedTones);
};

/** Playwright's own calls count as user gestures, so the autoplay policy's rejection is reproduced. */
export const blockAutoplay = (page) =>
  page.evaluate(() => {
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException("No user gesture", "NotAllowedError"));
  });
