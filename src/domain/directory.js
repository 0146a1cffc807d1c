import { BUILT_IN_SIGNAL_ICONS, CUSTOM_SIGNAL_ICON } from "../constants/signals";
import { sortNaturally } from "../utils/text";

const BUILT_IN_LABELS = Object.keys(BUILT_IN_SIGNAL_ICONS);

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

const sortSignals = (signals) => {
  const builtInSignals = signals.filter(({ builtIn }) => builtIn);
  const customSignals = signals.filter(({ builtIn }) => !builtIn);
  builtInSignals.sort(
    (left, right) => BUILT_IN_LABELS.indexOf(left.label) - BUILT_IN_LABELS.indexOf(right.label),
  );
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

export const getSignalIcon = (signal) =>
  signal.builtIn ? BUILT_IN_SIGNAL_ICONS[signal.label] : CUSTOM_SIGNAL_ICON;
