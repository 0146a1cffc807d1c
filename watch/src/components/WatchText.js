import { StyleSheet, Text } from "react-native";
import { watchColors, watchTypography } from "../../../src/constants/watchTheme";

/** `variant` names an entry of `watchTypography`. `color` names a watch colour, or is a signal's colour. */
const WatchText = ({ variant = "body", color = "text", isCentered, style, ...textProps }) => (
  <Text
    style={[
      watchTypography[variant],
      { color: watchColors[color] ?? color },
      isCentered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});

export default WatchText;
