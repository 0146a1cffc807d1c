import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { maxFontScale, radius } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const SEND_BUTTON_CLEARANCE = 88;

const SendButton = () => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <Touchable aria-label="Send a signal" onPress={() => navigation.navigate("Send")} style={styles.button}>
        <Icon name="add" size={24} color="onPrimary" />
        <ThemedText variant="heading" color="onPrimary" maxFontSizeMultiplier={maxFontScale.compact}>
          Send
        </ThemedText>
      </Touchable>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    surface: {
      position: "absolute",
      right: 16,
      bottom: 16,
      borderRadius: radius.badge,
      backgroundColor: colors.primary,
      boxShadow: `0 3px 8px ${colors.floatingShadow}`,
    },
    button: {
      height: 56,
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingLeft: 16,
      paddingRight: 22,
      borderRadius: radius.badge,
    },
  }),
);

export default SendButton;
