import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import { useIsMotionReduced } from "../hooks/useReducedMotion";
import { useRequestedTab } from "../hooks/useRequestedTab";
import { useRuntime } from "../hooks/useRuntime";
import FocusBoundary from "./FocusBoundary";
import PauseBoundary from "./PauseBoundary";
import QueueTabBar from "./QueueTabBar";
import { createTabTransition } from "./tabTransitions";

const Tab = createBottomTabNavigator();

const renderBottomBar = ({ state, navigation }) => (
  <QueueTabBar
    tabNames={state.routeNames}
    selectedName={state.routeNames[state.index]}
    onSelect={navigation.navigate}
  />
);

// The wide layout's rail is in `StackFrame`.
const renderNoBar = () => null;

const renderScreen = ({ children }) => (
  <FocusBoundary>
    <PauseBoundary>{children}</PauseBoundary>
  </FocusBoundary>
);

/** `screens` is as for `ScreenStack`, in the order of the tabs. */
const TabNavigator = ({ screens }) => {
  const isMotionReduced = useIsMotionReduced();
  const isWideLayout = useIsWideLayout();
  const { width: screenWidth } = useWindowDimensions();
  const { page } = useRuntime().adapters;
  useRequestedTab();

  return (
    <Tab.Navigator
      tabBar={isWideLayout ? renderNoBar : renderBottomBar}
      // A browser's Back returns to the previous tab, and Android's to the first.
      backBehavior={page ? "fullHistory" : "firstRoute"}
      screenLayout={renderScreen}
      screenOptions={{
        headerShown: false,
        ...createTabTransition({ isMotionReduced, screenWidth }),
      }}
    >
      {Object.entries(screens).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
