import { SECOND_MS } from "../constants/durations";

/** Both apps reject a message of another version. Raise it for any change other than an addition. */
export const WATCH_PROTOCOL_VERSION = 1;

/** In UTF-8 bytes, with a margin below the data layer's 100 KB. */
export const MAX_WATCH_MESSAGE_BYTES = 90000;

export const WATCH_REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
export const WATCH_REQUEST_ATTEMPT_COUNT = 3;

/**
 * The phone rejects an older tap. This is shorter than the watch's attempts together, so that a tap cannot
 * enter the outbox after the watch has reported its timeout.
 */
export const MAX_WATCH_TAP_AGE_MS = 10 * SECOND_MS;

/** The subject key of a status change. A request's is its `clientId`, and a recent send's is its `key`. */
export const AVAILABILITY_SUBJECT_KEY = "availability";
