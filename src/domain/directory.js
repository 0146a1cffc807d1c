import { DEFAULT_SIGNAL_ICON, SIGNAL_ICONS } from "../constants/signals";
import { sortNaturally } from "../utils/text";

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** The built-in signals come first, in the order that the server lists them. */
const sortSignals = (signals) => {
  const builtInSignals = signals.filter(({ builtIn }) => builtIn);
  const customSignals = signals.filter(({ builtIn }) => !builtIn);
  return [...builtInSignals, ...sortNaturally(customSignals, "label")];
};

/** Sorts the office's lists for display and adds a lookup by id for each. */
export const indexDirectory = ({ office, members, rooms, groups, signals }) => ({
  office,
  members: sortNaturally(members, "displayName"),
  rooms: sortNaturally(rooms, "name"),
  groups: sortNaturally(groups, "name"),
  signals: sortSignals(signals),
  membersById: indexById(members),
  roomsById: indexById(rooms),
  groupsById: indexById(groups),
  signalsById: indexById(signals),
});

export const omitArchived = (items) => items.filter(({ archived }) => !archived);

export const getRoomSearchText = ({ name, locationHint }) => [name, locationHint].join(" ");

/** Returns an Ionicons name. An `icon` that this version does not know is shown as the default icon. */
export const getSignalIcon = ({ icon }) =>
  SIGNAL_ICONS.some(({ value }) => value === icon) ? icon : DEFAULT_SIGNAL_ICON;
