import { SECOND_MS } from "../constants/durations";

/** Both apps refuse a message of another version, so raise it with any incompatible change to a message. */
export const WATCH_PROTOCOL_VERSION = 1;

/** In UTF-8 bytes, with a margin below the data layer's 100 KB. */
export const MAX_WATCH_MESSAGE_BYTES = 90000;

export const WATCH_REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
export const WATCH_REQUEST_ATTEMPT_COUNT = 3;

/** The phone refuses an older tap. It is shorter than all attempts together, after which the watch times out. */
export const MAX_WATCH_ACTION_AGE_MS = 10 * SECOND_MS;

/** How many of the watch's latest actions both apps keep track of. */
export const MAX_WATCH_RESULT_COUNT = 20;
