import { parseMessage } from "../../../src/watchProtocol/messages";
import { createPhoneMessageSchema } from "../../../src/watchProtocol/phoneMessages";

/** Returns a function from the text of a phone's message to the message, or to null if it is malformed. */
export const createPhoneMessageParser = (logError) => {
  // Every snapshot repeats an unknown value, so each is logged only once.
  const loggedDescriptions = new Set();

  const schema = createPhoneMessageSchema((description) => {
    if (loggedDescriptions.has(description)) return;
    loggedDescriptions.add(description);
    logError(new Error(`Unknown ${description}`), "The phone sent a value that this watch app does not know");
  });

  return (text) => parseMessage(schema, text, logError);
};
