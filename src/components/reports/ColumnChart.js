import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { maxFontScale } from "../../constants/theme";
import { getAxisTicks } from "../../domain/reportCharts";
import { createStylesHook } from "../../hooks/useTheme";
import ThemedText from "../common/ThemedText";

const PLOT_HEIGHT = 140;
const TICK_HEIGHT = 20;
const VALUE_AXIS_WIDTH = 52;
const COLUMN_LABEL_WIDTH = 64;
// In dp, at the largest font scale that a chart allows.
const CHARACTER_WIDTH = 9;

const AxisLabel = (textProps) => (
  <ThemedText variant="caption" color="mutedText" maxFontSizeMultiplier={maxFontScale.chart} {...textProps} />
);

/** Draws a bar for each `ChartColumn` against the axis of `figure`. `peakColumn` has the highest value. */
const ColumnChart = ({ label, columns, peakColumn, figure }) => {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(Infinity);
  const ticks = getAxisTicks(peakColumn.value, figure);
  const getHeight = (value) => (PLOT_HEIGHT * value) / ticks.at(-1).value;
  const labelWidth = CHARACTER_WIDTH * Math.max(...columns.map(({ axisLabel }) => axisLabel.length));
  // Where the labels would overlap, only every `labelInterval`-th column has one.
  const labelInterval = Math.max(1, Math.ceil((labelWidth * columns.length) / plotWidth));

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {ticks.map((tick) => (
        <View key={tick.value} style={[styles.tick, { top: PLOT_HEIGHT - getHeight(tick.value) }]}>
          <AxisLabel style={styles.tickLabel}>{tick.label}</AxisLabel>
          <View style={styles.gridLine} />
        </View>
      ))}
      <View style={styles.plot} onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
        {columns.map((column, index) => (
          <View key={column.label} style={styles.column}>
            {column.value > 0 && (
              <View
                style={[
                  styles.bar,
                  column === peakColumn && styles.peakBar,
                  { height: getHeight(column.value) },
                ]}
              />
            )}
            <View style={styles.columnLabel}>
              {index % labelInterval === 0 && <AxisLabel>{column.axisLabel}</AxisLabel>}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    // A tick is centred on its grid line, so the top one extends above the plot.
    chart: { paddingTop: TICK_HEIGHT / 2 },
    tick: {
      position: "absolute",
      left: 0,
      right: 0,
      height: TICK_HEIGHT,
      flexDirection: "row",
      alignItems: "center",
    },
    tickLabel: { minWidth: VALUE_AXIS_WIDTH, paddingRight: 8, textAlign: "right" },
    gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
    plot: { height: PLOT_HEIGHT + TICK_HEIGHT, flexDirection: "row", marginLeft: VALUE_AXIS_WIDTH },
    column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    bar: {
      width: "70%",
      maxWidth: 44,
      minHeight: 2,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.chartBar,
    },
    peakBar: { backgroundColor: colors.info },
    columnLabel: {
      width: COLUMN_LABEL_WIDTH,
      height: TICK_HEIGHT,
      alignItems: "center",
      justifyContent: "flex-end",
    },
  }),
);

export default ColumnChart;
