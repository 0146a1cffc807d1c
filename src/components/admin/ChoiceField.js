import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import ErrorBanner from "../common/ErrorBanner";
import SectionHeading from "../common/SectionHeading";
import ThemedText from "../common/ThemedText";

/** A react-hook-form field that is chosen, not typed. `renderControl` gets `{ label, value, onValueChange }`. */
const ChoiceField = ({ control, name, label, hint, renderControl }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <SectionHeading>{label}</SectionHeading>
      <ErrorBanner message={fieldState.error?.message} />
      {renderControl({ label, value: field.value, onValueChange: field.onChange })}
      {hint && (
        <ThemedText variant="caption" color="mutedText">
          {hint}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 8 },
});

export default ChoiceField;
