import { StyleSheet, TextInput } from "react-native";
import { size, typography } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";

const ThemedTextInput = ({ style, ...inputProps }) => {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.info}
      selectionHandleColor={colors.info}
      selectionColor={colors.textSelection}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: size.touchTarget,
    fontSize: typography.item.fontSize,
    // Removes the browser's focus outline, which ignores the theme's colours.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

export default ThemedTextInput;
