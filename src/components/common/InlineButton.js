import { StyleSheet } from "react-native";
import { maxFontScale, radius, size } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";
import { getTintColor } from "../../utils/color";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** The text button beside the message of a banner. `color` names a theme colour. */
const InlineButton = ({ label, color, onPress }) => (
  <Touchable rippleColor={getTintColor(useColors()[color])} onPress={onPress} style={styles.button}>
    <ThemedText variant="label" color={color} maxFontSizeMultiplier={maxFontScale.compact}>
      {label}
    </ThemedText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    maxWidth: "45%",
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
});

export default InlineButton;
