import { z } from "zod";
import { DEFAULT_WATCH_PREFS } from "../constants/prefs";
import { DEFAULT_SIGNAL_ICON, SIGNAL_ICONS } from "../constants/signals";
import { REQUEST_ACTIONS } from "../domain/requestActions";
import { createMessageSchema } from "./messages";
import { getFailureChannel } from "./notifications";

const SESSION_STATUSES = ["neverOpened", "signedOut", "loading", "planExcluded", "ready"];
const CONNECTIONS = ["live", "connecting", "offline"];
const REQUEST_STATUSES = ["waiting", "acknowledged", "done", "cancelled"];
const SEND_STATUSES = ["ready", "pending", "waiting"];
const RESULT_STATUSES = ["accepted", "pending", "rejected", "question"];
const AVAILABILITIES = ["available", "busy", "offDuty"];
const ICON_NAMES = SIGNAL_ICONS.map(({ value }) => value);

const optionalTextSchema = z.string().nullable().default(null);
// The watch does not read such an object, and returns it to the phone unchanged.
const opaqueSchema = z.looseObject({});

const getDefaultSummary = ({ senderName, assigneeText, targetText }) =>
  `From ${senderName} · ${assigneeText ?? targetText}`;

/**
 * Returns the schema of the messages from the phone to the watch. The two apps are updated separately, so a
 * field that an older phone omits has a default, and a value that only a newer phone knows does not fail.
 * @param {(description: string) => void} reportUnknownValue Called during parsing, for each such value.
 */
export const createPhoneMessageSchema = (reportUnknownValue) => {
  const createExtensibleEnum = (name, knownValues, fallbackValue = "unknown") =>
    z.string().transform((value) => {
      if (knownValues.includes(value)) return value;
      reportUnknownValue(`${name} "${value}"`);
      return fallbackValue;
    });

  // A button without a payload or a label of its own can be given as the name of its action.
  const buttonSchema = z
    .union([
      z.object({ action: z.string(), label: z.string(), payload: opaqueSchema.optional() }),
      z.string().transform((action) => ({ action, label: REQUEST_ACTIONS[action]?.label ?? "Other action" })),
    ])
    .transform((button) => {
      if (!(button.action in REQUEST_ACTIONS)) reportUnknownValue(`action "${button.action}"`);
      return button;
    });

  const signalAndRoomShape = {
    signalLabel: z.string(),
    signalColor: z.string(),
    signalIcon: createExtensibleEnum("icon", ICON_NAMES, DEFAULT_SIGNAL_ICON).default(DEFAULT_SIGNAL_ICON),
    roomName: z.string(),
    roomShortName: optionalTextSchema,
  };

  const rowSchema = z
    .object({
      ...signalAndRoomShape,
      clientId: z.string(),
      status: createExtensibleEnum("request status", REQUEST_STATUSES),
      isPending: z.boolean(),
      isUrgent: z.boolean().default(false),
      createdAt: z.iso.datetime({ offset: true }),
      lateAt: z.iso.datetime({ offset: true }).nullish(),
      locationHint: optionalTextSchema,
      summaryText: optionalTextSchema,
      // An older phone sends these two instead of `summaryText`.
      senderName: optionalTextSchema,
      targetText: optionalTextSchema,
      assigneeText: optionalTextSchema,
      pendingLabel: optionalTextSchema,
      note: optionalTextSchema,
      actions: z.array(buttonSchema),
    })
    .transform((row) => ({ ...row, summaryText: row.summaryText ?? getDefaultSummary(row) }));

  const recentSendSchema = z.object({
    ...signalAndRoomShape,
    key: z.string(),
    targetName: z.string(),
    targetWarning: optionalTextSchema,
    status: createExtensibleEnum("send status", SEND_STATUSES, "ready"),
    draft: opaqueSchema,
  });

  const availabilitySchema = z.object({
    status: createExtensibleEnum("availability", AVAILABILITIES),
    text: z.string(),
    isPending: z.boolean(),
  });

  const resultShape = {
    clientId: z.string(),
    status: createExtensibleEnum("result status", RESULT_STATUSES),
    text: z.string(),
    detail: z.string(),
    // A question's buttons. Each repeats the tap with `changes` applied, or with null only closes the question.
    choices: z.array(z.object({ label: z.string(), changes: opaqueSchema.nullable() })).default([]),
  };

  const queueSchema = z.object({
    connection: createExtensibleEnum("connection", CONNECTIONS, "connecting"),
    lastSyncText: optionalTextSchema,
    isMotionReduced: z.boolean(),
    availability: availabilitySchema.nullable().default(null),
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
    status: createExtensibleEnum("session status", SESSION_STATUSES),
    memberId: z.string().nullable(),
    failureChannel: z
      .looseObject({ vibrationPattern: z.array(z.number()) })
      .default(getFailureChannel(DEFAULT_WATCH_PREFS)),
    queue: queueSchema.nullable(),
    // Only in the response to a sync: the rejections that no notification could report.
    rejections: z.array(z.object({ ...resultShape, subjectKey: z.string() })).default([]),
  }).refine(({ status, queue }) => status !== "ready" || queue !== null);

  return z.discriminatedUnion("type", [
    snapshotSchema,
    createMessageSchema("result", resultShape),
    createMessageSchema("incompatible", {}),
  ]);
};
