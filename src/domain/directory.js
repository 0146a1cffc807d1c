import memoizeOne from "memoize-one";
import { DEFAULT_SIGNAL_ICON, SIGNAL_ICONS } from "../constants/signals";
import { getShortNames } from "../utils/shortNames";
import { sortNaturally } from "../utils/text";

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** The built-in signals come first, in the order that the server lists them. */
const sortSignals = (signals) => {
  const builtInSignals = signals.filter(({ builtIn }) => builtIn);
  const customSignals = signals.filter(({ builtIn }) => !builtIn);
  return [...builtInSignals, ...sortNaturally(customSignals, "label")];
};

/**
 * Each room gains a `shortName`, for a layout that truncates long names. It is memoized, because every change of
 * a member's status indexes the directory again.
 */
const indexRooms = memoizeOne((fetchedRooms) => {
  const shortNames = getShortNames(omitArchived(fetchedRooms).map(({ name }) => name));
  const rooms = fetchedRooms.map((room) => ({ ...room, shortName: shortNames.get(room.name) ?? room.name }));
  return { rooms: sortNaturally(rooms, "name"), roomsById: indexById(rooms) };
});

/** Sorts the office's lists for display and adds a lookup by id for each. */
export const indexDirectory = ({ office, members, rooms, groups, signals }) => ({
  office,
  members: sortNaturally(members, "displayName"),
  groups: sortNaturally(groups, "name"),
  signals: sortSignals(signals),
  membersById: indexById(members),
  groupsById: indexById(groups),
  signalsById: indexById(signals),
  ...indexRooms(rooms),
});

export const omitArchived = (items) => items.filter(({ archived }) => !archived);

export const getRoomSearchText = ({ name, locationHint }) => [name, locationHint].join(" ");

export const isKnownSignalIcon = (icon) => SIGNAL_ICONS.some(({ value }) => value === icon);

/** Returns an Ionicons name. An `icon` that this version does not know is shown as the default icon. */
export const getSignalIcon = ({ icon }) => (isKnownSignalIcon(icon) ? icon : DEFAULT_SIGNAL_ICON);
