import { Text } from "react-native";
import { typography } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";

/**
 * `variant` names an entry of `typography`. `color` names a theme colour, or is a signal's colour.
 * A screen reader speaks the changes of a text that `isLive`.
 */
const ThemedText = ({ variant = "body", color = "text", isLive, style, ...textProps }) => (
  <Text
    // On Android, `Text` ignores `aria-live`.
    accessibilityLiveRegion={isLive ? "polite" : undefined}
    style={[typography[variant], { color: useColors()[color] ?? color }, style]}
    {...textProps}
  />
);

export default ThemedText;
