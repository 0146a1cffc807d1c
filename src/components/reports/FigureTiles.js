import { StyleSheet, View } from "react-native";
import { REPORT_FIGURES, formatFigure, getTrend } from "../../domain/reportFigures";
import { useIsStackedLayout, useIsWideLayout } from "../../hooks/useLayout";
import Icon from "../common/Icon";
import RadioTile from "../common/RadioTile";
import ThemedText from "../common/ThemedText";

const TREND_ICONS = {
  faster: { name: "arrow-down", color: "success" },
  slower: { name: "arrow-up", color: "warning" },
};

/** The headline figures, each beside the previous period's. The selected one is broken down below them. */
const FigureTiles = ({ report, previousReport, selectedFigure, onFigureChange }) => {
  const phoneColumnCount = useIsStackedLayout() ? 1 : 2;
  const columnCount = useIsWideLayout() ? REPORT_FIGURES.length : phoneColumnCount;

  return (
    <View role="radiogroup" aria-label="Figure to break down" style={styles.tiles}>
      {REPORT_FIGURES.map((figure) => {
        const value = report[figure.field];
        const previousValue = previousReport[figure.field];
        const trend = getTrend(figure, value, previousValue);
        return (
          <RadioTile
            key={figure.field}
            columnCount={columnCount}
            isSelected={figure === selectedFigure}
            onPress={() => onFigureChange(figure)}
          >
            <View style={styles.heading}>
              <ThemedText
                variant="caption"
                color={figure === selectedFigure ? "info" : "mutedText"}
                style={styles.label}
              >
                {figure.label}
              </ThemedText>
              {trend && <Icon size={16} {...TREND_ICONS[trend]} />}
            </View>
            <ThemedText variant="title">{formatFigure(figure, value)}</ThemedText>
            <ThemedText variant="caption" color="mutedText">
              Before: {formatFigure(figure, previousValue)}
            </ThemedText>
          </RadioTile>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  heading: { flexDirection: "row" },
  label: { flex: 1 },
});

export default FigureTiles;
