import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { CardStyleInterpolators, createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import { useColors } from "../hooks/useTheme";
import StackScreenBoundary from "./StackScreenBoundary";

const Stack = createStackNavigator();

const INSTANT_SPEC = { animation: "timing", config: { duration: 0 } };

/**
 * The wide layout shows no transition, because compositing two large screens delays the first frame. With
 * `animation: "none"`, a browser would restyle every element of the covered screen before that frame.
 */
const WIDE_TRANSITION = {
  animation: "fade",
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
  transitionSpec: { open: INSTANT_SPEC, close: INSTANT_SPEC },
};

const renderScreen = ({ route, children }) => (
  <StackScreenBoundary routeKey={route.key}>{children}</StackScreenBoundary>
);

/**
 * A navigation container with one stack. `screens` maps each route name to a function that returns its component,
 * so that a screen's modules are evaluated when it is first shown. The first is the initial route.
 * `layout` and `screenLayout` are those of the stack's navigator.
 */
const ScreenStack = ({
  screens,
  isMotionReduced,
  layout,
  screenLayout = renderScreen,
  ...containerProps
}) => {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const phoneTransition = { animation: isMotionReduced ? "fade" : "fade_from_bottom" };
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: colors.info,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.destructive,
      },
    }),
    [colors],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...containerProps}>
      <Stack.Navigator
        layout={layout}
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isWideLayout ? WIDE_TRANSITION : phoneTransition),
        }}
      >
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  // Without `flex`, a browser scrolls the whole page, title bar included.
  card: { flex: 1 },
});

export default ScreenStack;
