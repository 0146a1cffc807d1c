import { StyleSheet, View } from "react-native";
import { CLINIC_KINDS } from "../../../constants/readyMadeSignals";
import { useIsStackedLayout } from "../../../hooks/useLayout";
import Icon from "../../common/Icon";
import RadioTile from "../../common/RadioTile";
import SectionHeading from "../../common/SectionHeading";
import ThemedText from "../../common/ThemedText";

const QUESTION = "What kind of clinic is yours?";

/** `value` is an item of `CLINIC_KINDS`, or null. */
const ClinicKindPicker = ({ value, onValueChange }) => {
  const columnCount = useIsStackedLayout() ? 1 : 2;
  return (
    <View style={styles.picker}>
      <SectionHeading>{QUESTION}</SectionHeading>
      <View role="radiogroup" aria-label={QUESTION} style={styles.tiles}>
        {CLINIC_KINDS.map((kind) => (
          <RadioTile
            key={kind.key}
            columnCount={columnCount}
            isSelected={kind === value}
            onPress={() => onValueChange(kind)}
            style={styles.tile}
          >
            <Icon name={kind === value ? "checkmark-circle" : kind.icon} size={22} color="info" />
            <ThemedText variant="label" style={styles.label}>
              {kind.label}
            </ThemedText>
          </RadioTile>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 8 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1 },
});

export default ClinicKindPicker;
