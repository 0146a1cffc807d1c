import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import { renderFocusBoundary } from "./FocusBoundary";
import QueueTabBar from "./QueueTabBar";
import { createTabTransition } from "./tabTransitions";

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <QueueTabBar {...tabBarProps} />;

/** `screens` maps route names to components, in the order of their tabs. */
const TabNavigator = ({ screens }) => {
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
      {Object.entries(screens).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
