import { encodeMessage } from "../../src/watchProtocol/messages";

const SAMPLE_ID = "00000000-0000-4000-8000-000000000000";

/** A snapshot's row: by default "Patient seated" for Room 2, Waiting since `waitSeconds` ago. */
export const createWatchRow = ({
  waitSeconds = 0,
  lateAfterMinutes = 10,
  roomName = "Room 2",
  ...fields
} = {}) => ({
  clientId: roomName,
  status: "waiting",
  isPending: false,
  createdAt: new Date(Date.now() - waitSeconds * 1000).toISOString(),
  lateAt: new Date(Date.now() + (lateAfterMinutes * 60 - waitSeconds) * 1000).toISOString(),
  signalLabel: "Patient seated",
  signalColor: "#1565C0",
  signalIcon: "person",
  roomName,
  locationHint: null,
  summaryText: "From Jordan · To you",
  assigneeText: null,
  note: null,
  actions: ["ack", "done"],
  ...fields,
});

export const createWatchRecentSend = ({ roomName = "Room 2", ...fields } = {}) => ({
  key: roomName,
  signalLabel: "X-rays ready",
  signalColor: "#6A35B8",
  signalIcon: "scan",
  roomName,
  targetName: "Doctors",
  status: "ready",
  draft: {
    signalTypeId: SAMPLE_ID,
    roomId: SAMPLE_ID,
    note: null,
    targetKind: "group",
    targetMemberId: null,
    targetGroupId: SAMPLE_ID,
  },
  ...fields,
});

/**
 * Replaces the relay on `watchBridge`: sends queue snapshots to the watch, and records its `taps`.
 * The response to each tap has `result`. `getResponse` may be replaced.
 */
export const createFakePhone = (watchBridge) => {
  let content = { status: "signedOut", queue: null };
  let version = 0;

  const encodeSnapshot = () => {
    version += 1;
    const fields = { relayId: "fake", version, serverTime: Date.now(), memberId: SAMPLE_ID };
    return encodeMessage({ type: "snapshot", ...fields, ...content });
  };

  const sendContent = (newContent) => {
    content = newContent;
    return watchBridge.sendMessage(encodeSnapshot());
  };

  const phone = {
    taps: [],
    result: { status: "accepted", text: "Accepted", detail: "" },
    getResponse: async (message) => {
      if (message.type === "sync") return encodeSnapshot();
      phone.taps.push(message);
      return encodeMessage({ type: "result", clientId: message.clientId, ...phone.result });
    },
    sendStatus: (status) => sendContent({ status, queue: null }),
    sendQueue: ({ rows = [], ...fields } = {}) =>
      sendContent({
        status: "ready",
        queue: {
          connection: "live",
          lastSyncText: null,
          isMotionReduced: false,
          availability: { status: "available", text: "Available", isPending: false },
          waitingCount: rows.filter(({ status }) => status === "waiting").length,
          rows,
          omittedCount: 0,
          recentSends: [],
          results: [],
          ...fields,
        },
      }),
  };

  watchBridge.serveRequests((text) => phone.getResponse(JSON.parse(text)));
  return phone;
};
