import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { maxFontScale, radius } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const ACTION_WIDTH = 112;
// Android's back gesture starts up to 40 dp from the screen's edge, and the row is 16 dp from it.
const EDGE_HIT_SLOP = { left: -28, right: -28 };

const CancelAction = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="close-circle" size={24} color="onPrimary" />
      <ThemedText variant="label" color="onPrimary" maxFontSizeMultiplier={maxFontScale.compact}>
        Cancel
      </ThemedText>
    </View>
  );
};

const renderCancelAction = () => <CancelAction />;

/** `children` is a function of `isSwiping`, because in a browser a drag ends with a click on the row. */
const SwipeToCancel = ({ isEnabled, onCancel, children }) => {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const handleSwipeEnd = () => {
    onCancel();
    // The row stays in the list until the server has accepted the cancellation.
    swipeableRef.current?.close();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      hitSlop={EDGE_HIT_SLOP}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderCancelAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleSwipeEnd}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={[styles.container, isSwiping && styles.swipingContainer]}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    container: { flexGrow: 1, borderRadius: radius.card, boxShadow: `0 1px 3px ${colors.shadow}` },
    swipingContainer: { backgroundColor: colors.destructive },
    action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center", gap: 4 },
  }),
);

export default SwipeToCancel;
