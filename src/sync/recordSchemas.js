import { z } from "zod";

// These schemas detect a corrupt record on the device. They check what the app would crash without,
// and keep every other field.

const createListSchema = (shape) => z.array(z.looseObject(shape));

const signalAndRoomShape = { signalTypeId: z.string(), roomId: z.string() };

export const cacheSchema = z.object({
  queue: z.object({
    cursor: z.string(),
    requests: createListSchema({
      ...signalAndRoomShape,
      id: z.string(),
      clientId: z.string(),
      status: z.enum(["waiting", "acknowledged", "done", "cancelled"]),
      createdAt: z.iso.datetime({ offset: true }),
      recipientIds: z.array(z.string()),
      version: z.number(),
    }),
  }),
  directory: z.looseObject({
    office: z.looseObject({ name: z.string(), timeZone: z.string() }),
    members: createListSchema({ id: z.string(), displayName: z.string() }).min(1),
    rooms: createListSchema({ id: z.string(), name: z.string() }),
    groups: createListSchema({ id: z.string(), name: z.string(), memberIds: z.array(z.string()) }),
    signals: createListSchema({ id: z.string(), label: z.string(), colour: z.string() }),
  }),
  prefs: z.record(z.string(), z.looseObject({})),
  sendHistory: createListSchema(signalAndRoomShape),
  clock: z.object({ offsetMs: z.number(), lastSyncedAt: z.number() }),
});

export const outboxSchema = z.object({
  entries: createListSchema({
    clientId: z.string(),
    kind: z.enum(["send", "transition", "member", "prefs"]),
    queuedAt: z.number(),
  }),
  results: createListSchema({ clientId: z.string(), status: z.enum(["accepted", "rejected"]) }),
  rejectedSends: createListSchema({ clientId: z.string(), draft: z.looseObject(signalAndRoomShape) }),
});
