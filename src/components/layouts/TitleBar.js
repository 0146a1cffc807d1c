import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { maxFontScale, size } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsNarrowLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useTheme";
import IconButton from "../common/IconButton";
import ThemedText from "../common/ThemedText";

const LABELLED_ACTION_WIDTH = 124;

/** In the narrow layout, `action` has to fit the width of an icon button. */
const TitleBar = ({ title, onBack, isCloseButton, action }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const actionWidth = useIsNarrowLayout() ? size.touchTarget : LABELLED_ACTION_WIDTH;
  const isFocused = useIsFocused();
  // A stable callback, so that the memoized button does not render again when a preloaded screen is shown.
  const goBack = useLatestCallback(() => onBack());
  // A screen reader has already announced a tab's title from its button, and a preloaded screen is hidden.
  useAnnouncement(isFocused && onBack && title);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.side, onBack && styles.buttonSide]}>
        {onBack && (
          <IconButton
            icon={isCloseButton ? "close" : "chevron-back"}
            label={isCloseButton ? "Close" : "Back"}
            color="onPrimary"
            onPress={goBack}
          />
        )}
      </View>
      <ThemedText
        role="heading"
        variant="title"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.titleBar}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={[styles.side, styles.actionSide, action && { minWidth: actionWidth }]}>{action}</View>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: 4,
      backgroundColor: colors.titleBar,
    },
    side: { flex: 1, minWidth: 12, height: size.titleBar, justifyContent: "center" },
    buttonSide: { minWidth: size.touchTarget },
    actionSide: { alignItems: "flex-end" },
    title: { flexShrink: 1 },
  }),
);

export default TitleBar;
