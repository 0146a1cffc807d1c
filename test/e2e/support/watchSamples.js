import { createWatchRecentSend, createWatchRow } from "../../fakes/fakePhone";
import { LONG_NAME, LONG_NOTE, LONG_ROOM_NAME } from "./sampleOffice";

export const OFFLINE = { connection: "offline", lastSyncText: "10:02 AM" };

export const ON_THE_WAY = {
  status: "acknowledged",
  assigneeText: "You’re on the way",
  actions: ["done", "release"],
};

export const createUrgentRow = () =>
  createWatchRow({
    signalLabel: "Urgent",
    signalColor: "#C62828",
    signalIcon: "alert-circle",
    isUrgent: true,
    roomName: "Room 4",
    summaryText: "From Maya · To Doctors",
    waitSeconds: 42,
  });

export const createCheckRow = (fields) =>
  createWatchRow({
    signalLabel: "Ready for check",
    signalColor: "#00796B",
    signalIcon: "search",
    roomName: "Hygiene 1",
    locationHint: "By reception",
    actions: ["ack", "done", { action: "reassign", label: "Pass to next available" }],
    waitSeconds: 378,
    ...fields,
  });

export const createLongTextRow = () =>
  createWatchRow({
    signalLabel: "Numb and ready for the doctor",
    signalIcon: "water",
    roomName: LONG_ROOM_NAME,
    summaryText: `From ${LONG_NAME} · To next available`,
    note: LONG_NOTE,
    waitSeconds: 4000,
  });

export const RECENT_SENDS = [
  createWatchRecentSend({ roomName: "Paediatric examination room A", roomShortName: "Paediatric… A" }),
  createWatchRecentSend({ roomName: "Paediatric examination room B", roomShortName: "Paediatric… B" }),
  createWatchRecentSend({ roomName: "Consult", status: "waiting" }),
  createWatchRecentSend({
    roomName: "Room 10",
    targetName: "Dr. Haddad",
    targetWarning: "No device connected",
  }),
];
