import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import ReceivedScreen from "../screens/queue/ReceivedScreen";
import SentScreen from "../screens/queue/SentScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import { renderFocusBoundary } from "./FocusBoundary";
import QueueTabBar from "./QueueTabBar";
import { createTabTransition } from "./tabTransitions";

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <QueueTabBar {...tabBarProps} />;

const QueueTabNavigator = () => {
  const isMotionReduced = useIsMotionReduced();
  const isWideLayout = useIsWideLayout();
  const { width: screenWidth } = useWindowDimensions();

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
