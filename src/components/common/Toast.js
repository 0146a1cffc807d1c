import { useEffect, useEffectEvent, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HAS_NATIVE_DRIVER } from "../../constants/animation";
import { SECOND_MS } from "../../constants/durations";
import { radius, size } from "../../constants/theme";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useRuntime } from "../../hooks/useRuntime";
import { createStylesHook } from "../../hooks/useTheme";
import InlineButton from "./InlineButton";
import ThemedText from "./ThemedText";

const TOAST_DURATION_MS = 6 * SECOND_MS;
const FADE_DURATION_MS = 150;

/** Calls `onDismiss` after `TOAST_DURATION_MS`, or when its button is pressed. */
const Toast = ({ message, detail, action = { label: "OK" }, onDismiss }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const { scheduler } = useRuntime().adapters;
  const [opacity] = useState(() => new Animated.Value(0));

  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => scheduler.schedule(() => handleTimeout(), TOAST_DURATION_MS), [scheduler]);

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [opacity]);

  const handleActionPress = () => {
    action.onPress?.();
    onDismiss();
  };

  return (
    <View style={[styles.anchor, isWideLayout && styles.wideAnchor, { marginBottom: insets.bottom }]}>
      <Animated.View role="alert" aria-live="polite" style={[styles.toast, { opacity }]}>
        <View style={styles.texts}>
          <ThemedText variant="label" color="onInverseSurface">
            {message}
          </ThemedText>
          {detail && <ThemedText color="onInverseSurface">{detail}</ThemedText>}
        </View>
        <InlineButton label={action.label} color="inversePrimary" onPress={handleActionPress} />
      </Animated.View>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    anchor: {
      position: "absolute",
      // Clears the tab bar and the Send button.
      bottom: 148,
      width: "100%",
      maxWidth: size.maxContentWidth,
      alignSelf: "center",
      paddingHorizontal: 16,
      pointerEvents: "box-none",
    },
    // Clears a footer's button.
    wideAnchor: { bottom: 88, maxWidth: 440 },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingLeft: 16,
      paddingRight: 6,
      borderRadius: radius.control,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 3px 8px ${colors.floatingShadow}`,
    },
    texts: { flex: 1, paddingVertical: 14 },
  }),
);

export default Toast;
