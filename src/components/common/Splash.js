import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../hooks/useTheme";

/** Fills the window during a wait that is usually too short for a message to be read. */
const Splash = () => <View style={useStyles().splash} />;

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    splash: { flex: 1, backgroundColor: colors.gradientStart },
  }),
);

export default Splash;
