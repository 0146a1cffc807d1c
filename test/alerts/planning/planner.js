import { EMPTY_ALERT_HISTORY, invalidateContents } from "../../../src/alerts/planning/alertHistory";
import { planAlerts } from "../../../src/alerts/planning/planAlerts";
import { MINUTE_MS } from "../../../src/constants/durations";
import { indexDirectory } from "../../../src/domain/directory";
import { isOpen, sortInQueueOrder } from "../../../src/domain/requestRules";

export const START_TIME = Date.parse("2027-01-11T10:00:00Z");
const REACHABLE_MEMBER = {
  active: true,
  isSignedIn: true,
  isConnected: true,
  available: true,
  busyUntil: null,
  offDutyUntil: null,
};

const createDirectory = ({ member, otherMember }) =>
  indexDirectory({
    office: { timeZone: "UTC" },
    members: [
      { ...REACHABLE_MEMBER, id: "me", displayName: "Provider B", isProvider: true, ...member },
      { ...REACHABLE_MEMBER, id: "other", displayName: "Provider C", isProvider: true, ...otherMember },
      { ...REACHABLE_MEMBER, id: "staff", displayName: "Staff A" },
    ],
    rooms: [{ id: "room", name: "Room 2" }],
    groups: [{ id: "group", name: "Doctors" }],
    signals: [{ id: "signal", label: "Patient seated", colour: "#1565C0" }],
  });

export const formatTime = (elapsedMs) => new Date(START_TIME + elapsedMs).toISOString();

/** Returns the times of a request that enters the queue `createdMs` after the start. */
export const createTimes = ({ createdMs = 0, lateAfterMs = 10 * MINUTE_MS } = {}) => ({
  sentAt: formatTime(createdMs),
  createdAt: formatTime(createdMs),
  lateAt: formatTime(createdMs + lateAfterMs),
});

export const createReassignment = (reassignReason, reassignedById) => ({
  reassignedAt: formatTime(1),
  reassignedById,
  reassignReason,
});

export const createRequest = (fields) => ({
  clientId: "first",
  signalTypeId: "signal",
  roomId: "room",
  note: "Private note",
  senderId: "staff",
  targetKind: "group",
  targetGroupId: "group",
  status: "waiting",
  urgency: 1,
  recipientIds: ["me", "other"],
  candidateId: null,
  assigneeId: null,
  releasedAt: null,
  releasedById: null,
  reassignedAt: null,
  reassignedById: null,
  reassignReason: null,
  receipts: [],
  ...createTimes(),
  ...fields,
});

export const createRequests = (length) =>
  Array.from({ length }, (_, index) => createRequest({ clientId: `request-${index}` }));

export const createEntry = (fields) => ({
  clientId: "entry",
  kind: "send",
  source: "app",
  queuedAt: START_TIME,
  request: createRequest(),
  ...fields,
});

export const createState = ({ notify = true, member, otherMember, ...fields }) => {
  const directory = createDirectory({ member, otherMember });
  const state = { requests: [], outboxEntries: [], outboxResults: [], connectionStatus: "online", ...fields };
  return {
    lastSyncedAt: START_TIME,
    ...state,
    isLoaded: true,
    directory,
    member: directory.membersById.me,
    openRequests: sortInQueueOrder(state.requests.filter(isOpen)),
    isOutboxPending: state.outboxEntries.length > 0 && state.connectionStatus === "offline",
    devicePrefs: { notify },
    watchPrefs: { notify },
  };
};

/** Returns a function that plans at `elapsedMs` after the start. It keeps the history and each of `changes`. */
export const createPlanner = ({ history: initialHistory = EMPTY_ALERT_HISTORY, ...initialFields } = {}) => {
  let history = initialHistory;
  let fields = { deviceKind: "phone", isForeground: false, canWatchNotify: true, ...initialFields };

  return (elapsedMs, { isRestart, ...changes } = {}) => {
    fields = { ...fields, ...changes };
    const { deviceKind, isForeground, canWatchNotify, ...stateFields } = fields;
    const plan = planAlerts({
      state: createState(stateFields),
      history: isRestart ? invalidateContents(history) : history,
      now: START_TIME + elapsedMs,
      deviceKind,
      isForeground,
      canWatchNotify,
    });
    history = plan.history;
    return { ...plan, audibleIds: plan.posts.filter(({ isAudible }) => isAudible).map(({ id }) => id) };
  };
};

/** Returns a planner that has already planned at the start time. */
export const startPlanner = (initialFields) => {
  const planAlertsAt = createPlanner(initialFields);
  planAlertsAt(0);
  return planAlertsAt;
};
