import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { maxFontScale, typography } from "../../constants/theme";
import { createStylesHook, useColors } from "../../hooks/useTheme";
import Icon from "../common/Icon";

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const SEND_BUTTON_CLEARANCE = 88;

const LABEL_THEME = { fonts: { labelLarge: typography.heading } };

const renderIcon = ({ size, color }) => <Icon name="add" size={size} color={color} />;

const SendButton = () => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <FAB
      icon={renderIcon}
      label="Send"
      accessibilityLabel="Send a signal"
      color={useColors().onPrimary}
      theme={LABEL_THEME}
      labelMaxFontSizeMultiplier={maxFontScale.compact}
      onPress={() => navigation.navigate("Send")}
      style={styles.button}
    />
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: { position: "absolute", right: 16, bottom: 16, backgroundColor: colors.primary },
  }),
);

export default SendButton;
