import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { radius } from "../../constants/theme";
import { createStylesHook, useColors } from "../../hooks/useTheme";
import { countCodePoints } from "../../utils/text";
import { normalizeText } from "../../utils/validation";
import ThemedText from "./ThemedText";

/**
 * A react-hook-form field with its label, and its error or `hint` below. `countLimit` shows a counter;
 * text past it is flagged by the form's schema and never cut off.
 */
const TextField = ({ control, name, label, hint, countLimit, ...inputProps }) => {
  const colors = useColors();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const helperText = fieldState.error?.message ?? hint;
  const helperColor = fieldState.invalid ? "error" : "mutedText";

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        activeOutlineColor={colors.info}
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(helperText || countLimit) && (
        <View style={styles.helperRow}>
          <ThemedText variant="caption" color={helperColor} isLive style={styles.helperText}>
            {helperText}
          </ThemedText>
          {countLimit && (
            <ThemedText variant="caption" color={helperColor}>
              {countCodePoints(normalizeText(value))}/{countLimit}
            </ThemedText>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    input: { backgroundColor: colors.surface },
    outline: { borderRadius: radius.control },
    helperRow: { flexDirection: "row", gap: 12, paddingHorizontal: 12, paddingTop: 6 },
    helperText: { flex: 1 },
  }),
);

export default TextField;
