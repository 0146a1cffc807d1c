// Registers the font loader through which the icon fonts load themselves in a browser.
import "expo-font";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { darkColors, lightColors } from "../../constants/theme";
import { RuntimeContext } from "../../hooks/useRuntime";
import Icon from "../common/Icon";
import PressGuardProvider from "./PressGuardProvider";

const createPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: {
    ...baseTheme.colors,
    ...colors,
    onSurface: colors.text,
    onSurfaceDisabled: colors.outline,
    outlineVariant: colors.divider,
    surfaceVariant: colors.track,
  },
});

const LIGHT_THEME = createPaperTheme(MD3LightTheme, lightColors);
const DARK_THEME = createPaperTheme(MD3DarkTheme, darkColors);

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

const AppProviders = ({ runtime, children }) => (
  <RuntimeContext value={runtime}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider
          theme={useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME}
          settings={PAPER_SETTINGS}
        >
          <StatusBar style="light" />
          <PressGuardProvider>{children}</PressGuardProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </RuntimeContext>
);

export default AppProviders;
