import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** Keeps the Tab key out of a screen that is mounted but covered. */
const FocusBoundary = ({ children }) => (
  <View inert={!useIsFocused()} style={styles.screen}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export const renderFocusBoundary = ({ children }) => <FocusBoundary>{children}</FocusBoundary>;
