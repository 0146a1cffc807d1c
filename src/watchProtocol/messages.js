import { z } from "zod";
import { WATCH_PROTOCOL_VERSION } from "./constants";

// What the messages of both directions share. docs/watch.md describes when each is sent.

export const createMessageSchema = (type, shape) =>
  z.object({ protocolVersion: z.literal(WATCH_PROTOCOL_VERSION), type: z.literal(type), ...shape });

export const createMessage = (fields) => ({ protocolVersion: WATCH_PROTOCOL_VERSION, ...fields });

export const encodeMessage = (fields) => JSON.stringify(createMessage(fields));

/** Returns null for `text` that is not JSON of the shape of `schema`. */
export const parseMessage = (schema, text, logError) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    logError(error, "Parsing a watch protocol message failed");
    return null;
  }
};
