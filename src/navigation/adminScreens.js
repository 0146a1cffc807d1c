import GroupFormScreen from "../screens/admin/GroupFormScreen";
import GroupsScreen from "../screens/admin/GroupsScreen";
import InviteFormScreen from "../screens/admin/InviteFormScreen";
import MemberFormScreen from "../screens/admin/MemberFormScreen";
import MembersScreen from "../screens/admin/MembersScreen";
import ReadyMadeSignalsScreen from "../screens/admin/ReadyMadeSignalsScreen";
import RoomFormScreen from "../screens/admin/RoomFormScreen";
import RoomListFormScreen from "../screens/admin/RoomListFormScreen";
import RoomsScreen from "../screens/admin/RoomsScreen";
import SignalFormScreen from "../screens/admin/SignalFormScreen";
import SignalsScreen from "../screens/admin/SignalsScreen";
import WaitTimesScreen from "../screens/admin/WaitTimesScreen";

/** The routes that exist only while the member is an admin. */
export const ADMIN_SCREENS = {
  Members: () => MembersScreen,
  MemberForm: () => MemberFormScreen,
  InviteForm: () => InviteFormScreen,
  Groups: () => GroupsScreen,
  GroupForm: () => GroupFormScreen,
  Rooms: () => RoomsScreen,
  RoomForm: () => RoomFormScreen,
  RoomListForm: () => RoomListFormScreen,
  Signals: () => SignalsScreen,
  SignalForm: () => SignalFormScreen,
  ReadyMadeSignals: () => ReadyMadeSignalsScreen,
  WaitTimes: () => WaitTimesScreen,
};
