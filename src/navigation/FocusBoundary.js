import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** Removes a mounted but unfocused screen from the tab order. */
const FocusBoundary = ({ children }) => (
  <View inert={!useIsFocused()} style={styles.screen}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export const renderFocusBoundary = ({ children }) => <FocusBoundary>{children}</FocusBoundary>;

export default FocusBoundary;
