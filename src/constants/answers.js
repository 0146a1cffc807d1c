/** The labels of a request's answer buttons, by transition action. */
export const ANSWER_LABELS = { ack: "On my way", done: "Done" };
