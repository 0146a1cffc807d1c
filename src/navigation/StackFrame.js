import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyPress } from "../hooks/useKeyboard";
import { useIsWideLayout } from "../hooks/useLayout";
import { navigateToTab } from "../hooks/useRequestedTab";
import QueueTabBar from "./QueueTabBar";

/** Surrounds the signed-in stack: the side rail stays beside every screen, and Escape closes the top one. */
const StackFrame = ({ state, navigation, tabNames, children }) => {
  const isWideLayout = useIsWideLayout();
  const [queueRoute] = state.routes;
  const selectTab = useCallback((tabName) => navigateToTab(navigation, tabName), [navigation]);

  useKeyPress((keyName) => {
    if (keyName === "Escape" && state.index > 0) navigation.pop();
  });

  return (
    <View style={styles.frame}>
      {isWideLayout && (
        <QueueTabBar
          isRail
          tabNames={tabNames}
          selectedName={getFocusedRouteNameFromRoute(queueRoute) ?? tabNames[0]}
          onSelect={selectTab}
        />
      )}
      <View style={styles.stack}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  stack: { flex: 1 },
});

export default StackFrame;
