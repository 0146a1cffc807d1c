import { StyleSheet } from "react-native";
import ThemedText from "../common/ThemedText";

const LINE_HEIGHT_RATIO = 1.3;

/** One line of a `ThemedText` in any `fontSize`. A tile has a fixed height, so its text does not wrap. */
const TileText = ({ fontSize, style, ...textProps }) => (
  <ThemedText
    numberOfLines={1}
    style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

export default TileText;
