import { useNavigationState } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useIsWideLayout } from "../hooks/useLayout";
import FocusBoundary from "./FocusBoundary";

/** Beyond the 4,000 px around the viewport that Chromium paints in advance. */
const OFFSCREEN_OFFSET = -20000;

/**
 * The wide layout has no transition that shows a covered screen, so that screen is moved out of the viewport
 * until the stack hides it. Painting it or hiding it would each delay the next screen's first frame.
 */
const StackScreenBoundary = ({ routeKey, children }) => {
  const isWideLayout = useIsWideLayout();
  const isCovered = useNavigationState(({ routes }) =>
    routes.slice(0, -1).some(({ key }) => key === routeKey),
  );
  return (
    <FocusBoundary style={isWideLayout && isCovered ? styles.offscreen : styles.onscreen}>
      {children}
    </FocusBoundary>
  );
};

const styles = StyleSheet.create({
  // A browser visits every descendant when a transform is added, but not when its value changes.
  onscreen: { transform: [{ translateY: 0 }] },
  offscreen: { transform: [{ translateY: OFFSCREEN_OFFSET }] },
});

export default StackScreenBoundary;
