import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../hooks/useTheme";
import { renderFocusBoundary } from "./FocusBoundary";

const Stack = createStackNavigator();

/** A navigation container with one stack. `screens` maps route names to components; the first is the initial route. */
const ScreenStack = ({ screens, isMotionReduced, ...containerProps }) => {
  const colors = useColors();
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
        screenLayout={renderFocusBoundary}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "fade" : "fade_from_bottom",
          cardStyle: styles.card,
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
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
