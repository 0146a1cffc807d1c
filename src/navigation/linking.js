import { getPathFromState, getStateFromPath } from "@react-navigation/native";

const TAB_PATHS = { Received: "", Sent: "sent", Room: "", RoomBoard: "rooms", Settings: "settings" };

/** A screen's path extends the path of the screen that Back leads to. */
const SCREEN_PATHS = {
  Send: "send",
  RequestDetail: "requests/:clientId",
  Handover: "requests/:clientId/hand-over",
  RoomChange: "requests/:clientId/change-room",
  HandoverQuestion: "hand-over/:clientId?",
  Room: "rooms/:roomId",
  Account: "settings/account",
  DeviceAlerts: "settings/alerts",
  WatchSettings: "settings/watch",
  Members: "settings/members",
  InviteForm: "settings/members/invite",
  MemberForm: "settings/members/:memberId",
  Groups: "settings/groups",
  GroupForm: "settings/groups/edit/:groupId?",
  Rooms: "settings/rooms",
  RoomForm: "settings/rooms/edit/:roomId?",
  RoomListForm: "settings/rooms/add-several",
  Signals: "settings/signals",
  SignalForm: "settings/signals/edit/:signalId?",
  ReadyMadeSignals: "settings/signals/ready-made",
  WaitTimes: "settings/wait-times",
  NotFound: "not-found",
};

// React Navigation maps the query to every parameter that the path lacks, such as Send's draft with its note.
const omitQuery = (path) => path.split("?")[0];

/** Returns React Navigation's `linking` for the given routes. Any other path resolves to NotFound. */
export const createLinking = ({ basePath, tabNames, screens }) => {
  const queueConfig = { screens: Object.fromEntries(tabNames.map((name) => [name, TAB_PATHS[name]])) };
  const screenConfigs = Object.keys(screens).map((name) => [
    name,
    name === "Queue" ? queueConfig : SCREEN_PATHS[name],
  ]);
  const config = { initialRouteName: "Queue", screens: Object.fromEntries(screenConfigs) };

  // `basePath` is not `config.path`, which would drop the slash that keeps `/app/` in the service worker's scope.
  return {
    config,
    getPathFromState: (state) => basePath + omitQuery(getPathFromState(state, config)),
    getStateFromPath: (path) =>
      getStateFromPath(omitQuery(path).slice(basePath.length), config) ??
      getStateFromPath(SCREEN_PATHS.NotFound, config),
  };
};
