/** The buttons of a request's notification, by transition action. */
export const ANSWER_LABELS = { ack: "On my way", done: "Done" };
