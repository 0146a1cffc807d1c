import { Text } from "react-native";
import { typography } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";

/** `variant` names an entry of `typography`. `color` names a theme colour, or is a signal's colour. */
const ThemedText = ({ variant = "body", color = "text", style, ...textProps }) => (
  <Text style={[typography[variant], { color: useColors()[color] ?? color }, style]} {...textProps} />
);

export default ThemedText;
