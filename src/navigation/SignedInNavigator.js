import { useNavigationContainerRef } from "@react-navigation/native";
import { useState } from "react";
import { useAlertSetup } from "../hooks/alerts/useAlertSetup";
import { useNotificationNavigation } from "../hooks/alerts/useNotificationNavigation";
import { useExportCheck } from "../hooks/browser/useWebExport";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import { useSessionState } from "../hooks/useSession";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen";
import HandoverQuestionScreen from "../screens/queue/HandoverQuestionScreen";
import HandoverScreen from "../screens/queue/HandoverScreen";
import RequestDetailScreen from "../screens/queue/RequestDetailScreen";
import RoomChangeScreen from "../screens/queue/RoomChangeScreen";
import RoomScreen from "../screens/rooms/RoomScreen";
import SendScreen from "../screens/send/SendScreen";
import AccountScreen from "../screens/settings/AccountScreen";
import DeviceAlertsScreen from "../screens/settings/DeviceAlertsScreen";
import WatchSettingsScreen from "../screens/settings/WatchSettingsScreen";
import { ADMIN_SCREENS } from "./adminScreens";
import QueueTabNavigator from "./QueueTabNavigator";
import RoomTabNavigator from "./RoomTabNavigator";
import ScreenStack from "./ScreenStack";

const REQUEST_SCREENS = {
  Send: SendScreen,
  RequestDetail: RequestDetailScreen,
  Handover: HandoverScreen,
  RoomChange: RoomChangeScreen,
};

const ROOM_COMPUTER_SCREENS = { Queue: RoomTabNavigator, ...REQUEST_SCREENS };

const MEMBER_SCREENS = {
  Queue: QueueTabNavigator,
  ...REQUEST_SCREENS,
  Room: RoomScreen,
  HandoverQuestion: HandoverQuestionScreen,
  Account: AccountScreen,
  DeviceAlerts: DeviceAlertsScreen,
  WatchSettings: WatchSettingsScreen,
};

const getScreens = ({ member }) => {
  if (member?.roomId) return ROOM_COMPUTER_SCREENS;
  return member?.role === "admin" ? { ...MEMBER_SCREENS, ...ADMIN_SCREENS } : MEMBER_SCREENS;
};

const SignedInNavigator = () => {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const screens = useSessionState(getScreens);
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExportCheck();
  useAlertSetup(isReady);
  useNotificationNavigation(navigationRef, isReady);

  if (!isLoaded) return <FirstSyncScreen />;
  // React Navigation removes the admin routes from the stack when the member stops being an admin.
  return (
    <ScreenStack
      ref={navigationRef}
      screens={screens}
      isMotionReduced={isMotionReduced}
      onReady={() => setIsReady(true)}
    />
  );
};

export default SignedInNavigator;
