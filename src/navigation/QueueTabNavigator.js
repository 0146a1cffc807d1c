import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useShortcutKeys } from "../hooks/useKeyboard";
import { useIsWideLayout } from "../hooks/useLayout";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import ReceivedScreen from "../screens/queue/ReceivedScreen";
import SentScreen from "../screens/queue/SentScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import { renderFocusBoundary } from "./FocusBoundary";
import QueueTabBar from "./QueueTabBar";
import { createTabTransition } from "./tabTransitions";

const SEND_SHORTCUT_KEY = "s";

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <QueueTabBar {...tabBarProps} />;

const QueueTabNavigator = ({ navigation }) => {
  const isMotionReduced = useIsMotionReduced();
  const isWideLayout = useIsWideLayout();
  const { width: screenWidth } = useWindowDimensions();
  useShortcutKeys((keyName) => {
    if (keyName.toLowerCase() === SEND_SHORTCUT_KEY) navigation.navigate("Send");
  });

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderFocusBoundary}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWideLayout ? "left" : "bottom",
        ...createTabTransition({ isMotionReduced, screenWidth }),
      }}
    >
      <Tab.Screen name="Received" component={ReceivedScreen} />
      <Tab.Screen name="Sent" component={SentScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default QueueTabNavigator;
