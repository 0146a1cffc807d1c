import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import { useColors } from "../hooks/useTheme";
import { renderFocusBoundary } from "./FocusBoundary";

const Stack = createStackNavigator();

/**
 * A navigation container with one stack. `screens` maps each route name to a function that returns its component,
 * so that a screen's modules are evaluated when it is first shown. The first is the initial route.
 * `layout` and `screenLayout` are those of the stack's navigator.
 */
const ScreenStack = ({
  screens,
  isMotionReduced,
  layout,
  screenLayout = renderFocusBoundary,
  ...containerProps
}) => {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const phoneAnimation = isMotionReduced ? "fade" : "fade_from_bottom";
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
          // The wide layout has no transition, because compositing two large screens delays the first frame.
          animation: isWideLayout ? "none" : phoneAnimation,
          cardStyle: styles.card,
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
