import { useId, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { normalizeText } from "../../domain/validation";
import { createStylesHook } from "../../hooks/useTheme";
import { countCodePoints } from "../../utils/text";
import ThemedText from "./ThemedText";
import ThemedTextInput from "./ThemedTextInput";

/**
 * A react-hook-form field with its label above, and its error or `hint` below. `countLimit` shows a counter;
 * longer text fails the form's schema and is not truncated.
 */
const TextField = ({ control, name, label, hint, countLimit, style, ...inputProps }) => {
  const styles = useStyles();
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const helperText = fieldState.error?.message ?? hint;
  const textColor = fieldState.invalid ? "error" : "mutedText";

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <View style={styles.field}>
      <ThemedText nativeID={labelId} variant="label" color={textColor}>
        {label}
      </ThemedText>
      <ThemedTextInput
        ref={ref}
        // TalkBack reads an `aria-label` only while the field is empty.
        aria-labelledby={labelId}
        aria-invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          fieldState.invalid && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(helperText || countLimit) && (
        <View style={styles.helperRow}>
          <ThemedText variant="caption" color={textColor} isLive style={styles.helperText}>
            {helperText}
          </ThemedText>
          {countLimit && (
            <ThemedText variant="caption" color={textColor}>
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
    field: { gap: 6 },
    input: {
      padding: 12,
      borderWidth: 1,
      borderRadius: radius.control,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    // The padding shrinks as the border grows, so that the text does not move.
    focusedInput: { padding: 11, borderWidth: 2, borderColor: colors.info },
    invalidInput: { borderColor: colors.error },
    helperRow: { flexDirection: "row", gap: 12 },
    helperText: { flex: 1 },
  }),
);

export default TextField;
