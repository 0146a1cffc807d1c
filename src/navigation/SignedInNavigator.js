import { useNavigationContainerRef } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useAlertSetup } from "../hooks/alerts/useAlertSetup";
import { useNotificationNavigation } from "../hooks/alerts/useNotificationNavigation";
import { useUnloadWarning } from "../hooks/browser/useUnloadWarning";
import { useExportCheck } from "../hooks/browser/useWebExport";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import { useRuntime } from "../hooks/useRuntime";
import { useSessionState } from "../hooks/useSession";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen";
import NotFoundScreen from "../screens/NotFoundScreen";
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
import ItemGate from "./ItemGate";
import { createLinking } from "./linking";
import PauseBoundary from "./PauseBoundary";
import QueueTabNavigator, { QUEUE_TAB_NAMES } from "./QueueTabNavigator";
import RoomTabNavigator, { ROOM_TAB_NAMES } from "./RoomTabNavigator";
import ScreenStack from "./ScreenStack";
import StackFrame from "./StackFrame";
import StackScreenBoundary from "./StackScreenBoundary";
import { useInitialAddress } from "./useInitialAddress";

const SHARED_SCREENS = {
  Send: () => SendScreen,
  RequestDetail: () => RequestDetailScreen,
  Handover: () => HandoverScreen,
  RoomChange: () => RoomChangeScreen,
  NotFound: () => NotFoundScreen,
};

const ROOM_COMPUTER_SCREENS = { Queue: () => RoomTabNavigator, ...SHARED_SCREENS };

const MEMBER_SCREENS = {
  Queue: () => QueueTabNavigator,
  ...SHARED_SCREENS,
  Room: () => RoomScreen,
  HandoverQuestion: () => HandoverQuestionScreen,
  Account: () => AccountScreen,
  DeviceAlerts: () => DeviceAlertsScreen,
  WatchSettings: () => WatchSettingsScreen,
};

const getScreens = ({ member }) => {
  if (member?.roomId) return ROOM_COMPUTER_SCREENS;
  return member?.role === "admin" ? { ...MEMBER_SCREENS, ...ADMIN_SCREENS } : MEMBER_SCREENS;
};

// Takes precedence over the address, which `useInitialAddress` follows.
const INITIAL_STATE = { routes: [{ name: "Queue" }] };

const renderScreen = ({ route, children }) => (
  <StackScreenBoundary routeKey={route.key}>
    <PauseBoundary>
      <ItemGate params={route.params}>{children}</ItemGate>
    </PauseBoundary>
  </StackScreenBoundary>
);

const SignedInNavigator = () => {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const screens = useSessionState(getScreens);
  const tabNames = useSessionState(({ member }) => (member?.roomId ? ROOM_TAB_NAMES : QUEUE_TAB_NAMES));
  const { page } = useRuntime().adapters;
  const linking = useMemo(
    () => (page ? createLinking({ basePath: page.basePath, tabNames, screens }) : undefined),
    [page, screens, tabNames],
  );
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const hasUnsavedActions = useSessionState(
    (state) => state.hasUnsavedData && state.outboxEntries.length > 0,
  );
  useUnloadWarning(hasUnsavedActions);
  useExportCheck();
  useAlertSetup(isReady);
  useInitialAddress({ navigationRef, isReady, linking, tabNames });
  useNotificationNavigation(navigationRef, isReady);

  if (!isLoaded) return <FirstSyncScreen />;
  // React Navigation removes the admin routes from the stack when the member stops being an admin.
  return (
    <ScreenStack
      ref={navigationRef}
      screens={screens}
      initialState={INITIAL_STATE}
      linking={linking}
      layout={(layoutProps) => <StackFrame {...layoutProps} tabNames={tabNames} />}
      screenLayout={renderScreen}
      isMotionReduced={isMotionReduced}
      onReady={() => setIsReady(true)}
    />
  );
};

export default SignedInNavigator;
