import { DEFAULT_WATCH_PREFS } from "../constants/prefs";
import { AVAILABILITY_SUBJECT_KEY } from "../watchProtocol/constants";
import { createFailureNotification, getFailureChannel } from "../watchProtocol/notifications";

/** `session` is null while nobody is signed in. */
export const getSessionFailureChannel = (session) =>
  getFailureChannel(session?.store.getState().watchPrefs ?? DEFAULT_WATCH_PREFS);

/** Returns the notification for a failed tap on the notification button that sends `message`. */
export const createButtonFailure = (labels, message, session) =>
  createFailureNotification(labels, {
    memberId: message.memberId,
    subjectKey: message.requestClientId ?? AVAILABILITY_SUBJECT_KEY,
    channel: getSessionFailureChannel(session),
  });
