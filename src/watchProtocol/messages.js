import { z } from "zod";
import { WATCH_PROTOCOL_VERSION } from "./constants";

// The messages between the two apps' JavaScript. docs/watch.md describes when each is sent.

const createMessageSchema = (type, shape) =>
  z.object({ protocolVersion: z.literal(WATCH_PROTOCOL_VERSION), type: z.literal(type), ...shape });

const draftSchema = z.object({
  signalTypeId: z.guid(),
  roomId: z.guid(),
  note: z.null(),
  targetKind: z.enum(["person", "group", "next"]),
  targetMemberId: z.guid().nullable(),
  targetGroupId: z.guid().nullable(),
});

const transitionActionSchema = z.enum(["ack", "done", "cancel", "release"]);

// `tappedAt` is the server's time in epoch milliseconds.
const actionShape = { clientId: z.guid(), memberId: z.guid(), tappedAt: z.number() };

const watchMessageSchema = z.discriminatedUnion("type", [
  createMessageSchema("sync", { areNotificationsEnabled: z.boolean() }),
  createMessageSchema("transition", {
    ...actionShape,
    requestClientId: z.string(),
    action: transitionActionSchema,
  }),
  createMessageSchema("send", { ...actionShape, draft: draftSchema, isDuplicateConfirmed: z.boolean() }),
]);

const resultShape = {
  clientId: z.string(),
  status: z.enum(["accepted", "pending", "rejected", "duplicate"]),
  text: z.string(),
  detail: z.string(),
};

const signalAndRoomShape = { signalLabel: z.string(), signalColor: z.string(), roomName: z.string() };

const rowSchema = z.object({
  ...signalAndRoomShape,
  clientId: z.string(),
  status: z.enum(["waiting", "acknowledged"]),
  isPending: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
  locationHint: z.string().nullable(),
  senderName: z.string(),
  targetText: z.string(),
  assigneeText: z.string().nullable(),
  note: z.string().nullable(),
  actions: z.array(transitionActionSchema),
});

const recentSendSchema = z.object({
  ...signalAndRoomShape,
  key: z.string(),
  targetName: z.string(),
  status: z.enum(["ready", "pending", "waiting", "unreachable"]),
  draft: draftSchema,
});

const queueSchema = z.object({
  connection: z.enum(["live", "connecting", "offline"]),
  lastSyncText: z.string().nullable(),
  isMotionReduced: z.boolean(),
  waitingCount: z.number(),
  rows: z.array(rowSchema),
  omittedCount: z.number(),
  recentSends: z.array(recentSendSchema),
  results: z.array(z.object(resultShape)),
});

const snapshotSchema = createMessageSchema("snapshot", {
  relayId: z.string(),
  version: z.number(),
  serverTime: z.number(),
  status: z.enum(["neverOpened", "signedOut", "loading", "planExcluded", "ready"]),
  memberId: z.string().nullable(),
  queue: queueSchema.nullable(),
}).refine(({ status, queue }) => (status === "ready") === (queue !== null));

const phoneMessageSchema = z.discriminatedUnion("type", [
  snapshotSchema,
  createMessageSchema("result", resultShape),
]);

/** Returns null for text that is not JSON of the shape of `schema`. */
const parseJson = (schema, text) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

export const encodeMessage = (message) =>
  JSON.stringify({ protocolVersion: WATCH_PROTOCOL_VERSION, ...message });

export const parseWatchMessage = (text) => parseJson(watchMessageSchema, text);

export const parsePhoneMessage = (text) => parseJson(phoneMessageSchema, text);
