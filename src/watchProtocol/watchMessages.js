import { z } from "zod";
import { REQUEST_ACTIONS } from "../domain/requestActions";
import { createMessageSchema } from "./messages";

const flagSchema = z.boolean().default(false);

const targetShape = {
  targetKind: z.enum(["person", "group", "next"]),
  targetMemberId: z.guid().nullable(),
  targetGroupId: z.guid().nullable(),
};

const tapShape = {
  clientId: z.guid(),
  memberId: z.guid(),
  // The server's time, in epoch milliseconds.
  tappedAt: z.number(),
  // Only for the button of a notification: the `clientId` of that notification's request.
  notificationKey: z.string().optional(),
};

/** The messages from the watch to the phone. An `is…Confirmed` flag answers one of the phone's questions. */
export const watchMessageSchema = z.discriminatedUnion("type", [
  createMessageSchema("sync", {
    areNotificationsEnabled: z.boolean(),
    isCharging: flagSchema,
    isLocked: flagSchema,
  }),
  createMessageSchema("transition", {
    ...tapShape,
    requestClientId: z.string(),
    action: z.enum(Object.keys(REQUEST_ACTIONS)),
    payload: z.object(targetShape).optional(),
    isKeepConfirmed: flagSchema,
    isUnreachableConfirmed: flagSchema,
  }),
  createMessageSchema("send", {
    ...tapShape,
    draft: z.object({ signalTypeId: z.guid(), roomId: z.guid(), note: z.null(), ...targetShape }),
    isDuplicateConfirmed: flagSchema,
    isUnreachableConfirmed: flagSchema,
  }),
  createMessageSchema("availability", {
    ...tapShape,
    available: z.boolean(),
    // Null for Available, and for Busy without an end.
    busyMinutes: z.int32().positive().nullable(),
  }),
]);
