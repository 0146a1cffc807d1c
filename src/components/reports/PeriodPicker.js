import { StyleSheet, View } from "react-native";
import { size } from "../../constants/theme";
import { useIsWideLayout } from "../../hooks/useLayout";
import IconButton from "../common/IconButton";
import SegmentedControl from "../common/SegmentedControl";
import ThemedText from "../common/ThemedText";

const SPAN_OPTIONS = [
  { value: 1, label: "Today" },
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: "month", label: "Month" },
];

/** Its props are the result of `useReportPeriod`. */
const PeriodPicker = ({ period, span, setSpan, monthOffset, setMonthOffset }) => {
  const isWideLayout = useIsWideLayout();
  const isMonth = span === "month";
  return (
    <View style={isWideLayout ? styles.widePicker : styles.picker}>
      <SegmentedControl
        label="Period"
        options={SPAN_OPTIONS}
        value={span}
        onValueChange={setSpan}
        style={isWideLayout && styles.wideControl}
      />
      <View style={[styles.dates, isWideLayout && styles.wideControl]}>
        <View style={styles.monthButton}>
          {isMonth && (
            <IconButton
              icon="chevron-back"
              label="Previous month"
              color="info"
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
          )}
        </View>
        <View style={styles.labels}>
          <ThemedText variant="heading" isLive style={styles.label}>
            {period.label}
          </ThemedText>
          <ThemedText variant="caption" color="mutedText" style={styles.label}>
            Compared with {period.previous.label}
          </ThemedText>
        </View>
        <View style={styles.monthButton}>
          {isMonth && monthOffset < 0 && (
            <IconButton
              icon="chevron-forward"
              label="Next month"
              color="info"
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 8 },
  widePicker: { flexDirection: "row", justifyContent: "center", gap: 16 },
  wideControl: { width: 380 },
  dates: { flexDirection: "row", alignItems: "center" },
  monthButton: { width: size.touchTarget, height: size.touchTarget },
  labels: { flex: 1 },
  label: { textAlign: "center" },
});

export default PeriodPicker;
