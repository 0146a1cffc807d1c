import { StyleSheet, View } from "react-native";
import ClinicKindPicker from "../../components/admin/signals/ClinicKindPicker";
import ReadyMadeSignalRow from "../../components/admin/signals/ReadyMadeSignalRow";
import SectionHeading from "../../components/common/SectionHeading";
import ThemedText from "../../components/common/ThemedText";
import FormLayout from "../../components/layouts/FormLayout";
import { useReadyMadeSignalsForm } from "../../hooks/admin/useReadyMadeSignalsForm";
import { formatCount } from "../../utils/text";

const formatSubmitLabel = (rows) => {
  const selectedCount = rows.filter(({ isSelected }) => isSelected).length;
  return selectedCount > 0 ? `Add ${formatCount(selectedCount, "signal")}` : "Add signals";
};

const ReadyMadeSignalsScreen = () => {
  const form = useReadyMadeSignalsForm();
  const { clinicKind, rows } = form;

  return (
    <FormLayout title="Ready-made signals" form={form} submitLabel={clinicKind && formatSubmitLabel(rows)}>
      <ClinicKindPicker value={clinicKind} onValueChange={form.selectClinicKind} />
      {clinicKind && (
        <View style={styles.signals}>
          <SectionHeading>Signals to add</SectionHeading>
          {rows.map((row, index) => (
            <ReadyMadeSignalRow key={row.signal.label} control={form.control} index={index} row={row} />
          ))}
        </View>
      )}
      <ThemedText color="mutedText">
        Each kind of clinic has three signals. They become your own custom signals, which you can change or
        delete later.
      </ThemedText>
    </FormLayout>
  );
};

const styles = StyleSheet.create({
  signals: { gap: 8 },
});

export default ReadyMadeSignalsScreen;
