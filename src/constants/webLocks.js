/** Held by the one tab that runs the app. */
export const INSTANCE_LOCK_NAME = "roomcue.instance";

/**
 * Held during every call of the notification API. Chromium's `getNotifications` deletes the record of a
 * notification that `showNotification` has stored but not yet displayed, which then cannot be listed or closed.
 */
export const NOTIFICATION_LOCK_NAME = "roomcue.notifications";
