import { lightColors } from "../constants/theme";
import { getSignalIcon } from "./directory";
import { getTargetName } from "./targets";

// An event can name an item a moment before the refetched directory has it.
const UNKNOWN_SIGNAL = { label: "Signal", colour: lightColors.neutral, builtIn: false };
const UNKNOWN_ROOM = { name: "New room", locationHint: null };

export const getMemberName = (memberId, directory) =>
  directory.membersById[memberId]?.displayName ?? "A teammate";

/** For the middle of a sentence: returns "you" when `memberId` is `viewerId`. */
export const getNameForViewer = (memberId, directory, viewerId) =>
  memberId === viewerId ? "you" : getMemberName(memberId, directory);

export const formatTarget = (request, directory, viewerId) => {
  if (request.targetMemberId === viewerId) return "To you";
  return request.targetKind === "next" ? "To next available" : `To ${getTargetName(request, directory)}`;
};

const getSignal = ({ signalTypeId }, directory) => directory.signalsById[signalTypeId] ?? UNKNOWN_SIGNAL;

const getRoom = ({ roomId }, directory) => directory.roomsById[roomId] ?? UNKNOWN_ROOM;

export const getRoomName = (roomId, directory) => getRoom({ roomId }, directory).name;

/** Returns, for example, "Patient seated · Room 2". */
export const formatRequestTitle = (request, directory) =>
  `${getSignal(request, directory).label} · ${getRoom(request, directory).name}`;

/** Joins a request's ids to the texts that rows, notifications and the watch show to the member `viewerId`. */
export const getRequestLabels = (request, directory, viewerId) => {
  const signal = getSignal(request, directory);
  const room = getRoom(request, directory);
  return {
    signalLabel: signal.label,
    signalColor: signal.colour,
    signalIcon: getSignalIcon(signal),
    roomName: room.name,
    locationHint: room.locationHint,
    senderName: getMemberName(request.senderId, directory),
    targetText: formatTarget(request, directory, viewerId),
  };
};
