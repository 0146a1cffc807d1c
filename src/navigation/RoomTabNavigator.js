import { useNavigationState } from "@react-navigation/native";
import { useIdleReload } from "../hooks/browser/useIdleReload";
import { useKeepDisplayOn } from "../hooks/rooms/useKeepDisplayOn";
import RoomBoardScreen from "../screens/rooms/RoomBoardScreen";
import RoomScreen from "../screens/rooms/RoomScreen";
import RoomSettingsScreen from "../screens/rooms/RoomSettingsScreen";
import TabNavigator from "./TabNavigator";

const SCREENS = {
  Room: () => RoomScreen,
  RoomBoard: () => RoomBoardScreen,
  Settings: () => RoomSettingsScreen,
};

export const ROOM_TAB_NAMES = Object.keys(SCREENS);

/** The tabs of a room's computer. */
const RoomTabNavigator = () => {
  const hasDraft = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Send"));
  useIdleReload({ hasDraft });
  useKeepDisplayOn();
  return <TabNavigator screens={SCREENS} />;
};

export default RoomTabNavigator;
