import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { maxFontScale, typography } from "../../constants/theme";
import { createStylesHook, useColors } from "../../hooks/useTheme";
import { useToast } from "../../hooks/useToast";

export const SEND_BUTTON_MARGIN = 16;
const SEND_BUTTON_HEIGHT = 56;

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const SEND_BUTTON_CLEARANCE = SEND_BUTTON_HEIGHT + 2 * SEND_BUTTON_MARGIN;

/** The `toastOffset` of a screen that has the button. */
export const FLOATING_TOAST_OFFSET = SEND_BUTTON_HEIGHT + SEND_BUTTON_MARGIN;

const LABEL_THEME = { fonts: { labelLarge: typography.heading } };

const SendButton = ({ isCompact }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const styles = useStyles();

  const navigateToSend = () => {
    // Removes the previous send's toast, whose Undo would appear to apply to the new draft.
    showToast(null);
    navigation.navigate("Send");
  };

  return (
    <FAB
      icon="add"
      label={isCompact ? undefined : "Send"}
      accessibilityLabel="Send a signal"
      animated={false}
      color={useColors().onPrimary}
      labelMaxFontSizeMultiplier={maxFontScale.compact}
      theme={LABEL_THEME}
      onPress={navigateToSend}
      style={styles.button}
    />
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      right: SEND_BUTTON_MARGIN,
      bottom: SEND_BUTTON_MARGIN,
      backgroundColor: colors.primary,
    },
  }),
);

export default memo(SendButton);
