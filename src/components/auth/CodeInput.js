import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { CODE_LENGTH } from "../../constants/limits";
import { maxFontScale, radius, size } from "../../constants/theme";
import { parseCode } from "../../domain/codes";
import { createStylesHook } from "../../hooks/useTheme";
import ThemedText from "../common/ThemedText";

/** Six boxes under one invisible input, so that pasting, autofill and screen readers see a single field. */
const CodeInput = ({ code, hasError, onCodeChange, onSubmit }) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && styles.filledBox,
              isFocused && index === code.length && styles.focusedBox,
              hasError && styles.invalidBox,
            ]}
          >
            <ThemedText variant="display" maxFontSizeMultiplier={maxFontScale.compact}>
              {code[index]}
            </ThemedText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onCodeChange(parseCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    boxes: { flexDirection: "row", gap: 8 },
    box: {
      flex: 1,
      minHeight: size.button,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 1,
      borderRadius: radius.control,
      borderColor: colors.outline,
    },
    filledBox: { borderWidth: 2, borderColor: colors.info },
    focusedBox: { borderWidth: 2, borderColor: colors.info, backgroundColor: colors.surfaceSelected },
    invalidBox: { borderColor: colors.error },
    // TalkBack skips a view whose opacity is 0.
    input: { opacity: 0.01, color: "transparent", fontSize: 16 },
  }),
);

export default CodeInput;
