import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

/** Removes a mounted but unfocused screen from the tab order. */
const FocusBoundary = ({ style, children }) => {
  const isFocused = useIsFocused();
  // A browser restyles every descendant for `inert`, which must not delay the next screen's first frame.
  const wasFocused = useDeferredValue(isFocused);
  return (
    <View inert={!isFocused && !wasFocused} style={[styles.screen, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default FocusBoundary;
