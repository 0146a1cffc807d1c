import { useNavigationContainerRef } from "@react-navigation/native";
import { useState } from "react";
import { useAlertSetup } from "../hooks/alerts/useAlertSetup";
import { useNotificationNavigation } from "../hooks/alerts/useNotificationNavigation";
import { useActivationSignOutPrompt } from "../hooks/auth/useActivationLink";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import { useSessionState } from "../hooks/useSession";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen";
import HandoverQuestionScreen from "../screens/queue/HandoverQuestionScreen";
import HandoverScreen from "../screens/queue/HandoverScreen";
import RequestDetailScreen from "../screens/queue/RequestDetailScreen";
import RoomChangeScreen from "../screens/queue/RoomChangeScreen";
import SendScreen from "../screens/send/SendScreen";
import AccountScreen from "../screens/settings/AccountScreen";
import DeviceAlertsScreen from "../screens/settings/DeviceAlertsScreen";
import WatchSettingsScreen from "../screens/settings/WatchSettingsScreen";
import { ADMIN_SCREENS } from "./adminScreens";
import QueueTabNavigator from "./QueueTabNavigator";
import ScreenStack from "./ScreenStack";

const SCREENS = {
  Queue: QueueTabNavigator,
  Send: SendScreen,
  RequestDetail: RequestDetailScreen,
  Handover: HandoverScreen,
  HandoverQuestion: HandoverQuestionScreen,
  RoomChange: RoomChangeScreen,
  Account: AccountScreen,
  DeviceAlerts: DeviceAlertsScreen,
  WatchSettings: WatchSettingsScreen,
};

const SignedInNavigator = ({ activationLink }) => {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const isAdmin = useSessionState((state) => state.member?.role === "admin");
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useActivationSignOutPrompt(activationLink);
  useAlertSetup(isReady);
  useNotificationNavigation(navigationRef, isReady);

  if (!isLoaded) return <FirstSyncScreen />;
  // An open admin screen closes by itself when the member stops being an admin.
  return (
    <ScreenStack
      ref={navigationRef}
      screens={isAdmin ? { ...SCREENS, ...ADMIN_SCREENS } : SCREENS}
      isMotionReduced={isMotionReduced}
      onReady={() => setIsReady(true)}
    />
  );
};

export default SignedInNavigator;
