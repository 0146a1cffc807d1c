import { StyleSheet, View } from "react-native";
import { maxFontScale } from "../../constants/theme";
import { fillMissingHours, formatHour, formatWaitSeconds, getClockHour } from "../../domain/waitTimes";
import { useColors } from "../../hooks/useTheme";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const MAX_AXIS_LABEL_COUNT = 12;

/** Centred on its column, which can be narrower than the text. */
const ColumnLabel = (textProps) => (
  <View style={styles.label}>
    <ThemedText
      variant="caption"
      color="mutedText"
      maxFontSizeMultiplier={maxFontScale.chart}
      {...textProps}
    />
  </View>
);

const formatRow = ({ hour, medianSeconds }) => `${formatWaitSeconds(medianSeconds)} at ${formatHour(hour)}`;

/** The median wait in each hour of the office's day. Renders nothing when no request was answered. */
const WaitChart = ({ byHour }) => {
  const colors = useColors();
  const answeredRows = byHour.filter(({ medianSeconds }) => medianSeconds !== null);
  if (answeredRows.length === 0) return null;

  const maxSeconds = Math.max(...answeredRows.map(({ medianSeconds }) => medianSeconds));
  const peakRow = answeredRows.find(({ medianSeconds }) => medianSeconds === maxSeconds);
  const rows = fillMissingHours(answeredRows);
  const labelInterval = Math.ceil(rows.length / MAX_AXIS_LABEL_COUNT);

  const getBarStyle = (row) => {
    if (row.medianSeconds === null) return { backgroundColor: colors.track };
    return {
      height: (MAX_BAR_HEIGHT * row.medianSeconds) / Math.max(maxSeconds, 1),
      backgroundColor: row === peakRow ? colors.info : colors.chartBar,
    };
  };

  return (
    <Panel isPadded>
      <View>
        <ThemedText role="heading" aria-level={2} variant="heading">
          Typical wait by hour
        </ThemedText>
        <ThemedText color="mutedText">Longest: {formatRow(peakRow)}</ThemedText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Typical wait by hour: ${answeredRows.map(formatRow).join(", ")}`}
        style={styles.chart}
      >
        {rows.map((row, index) => (
          <View key={row.hour} style={styles.column}>
            {row === peakRow && <ColumnLabel color="text">{formatWaitSeconds(maxSeconds)}</ColumnLabel>}
            <View style={[styles.bar, getBarStyle(row)]} />
            <ColumnLabel>{index % labelInterval === 0 && getClockHour(row.hour)}</ColumnLabel>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  column: { flex: 1, maxWidth: 56, alignItems: "center" },
  bar: { width: "78%", minHeight: MIN_BAR_HEIGHT, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  label: { width: 64, height: 24, alignItems: "center", justifyContent: "center" },
});

export default WaitChart;
