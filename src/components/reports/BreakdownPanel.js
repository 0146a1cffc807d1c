import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatFigure } from "../../domain/reportFigures";
import { createStylesHook } from "../../hooks/useTheme";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";

const COLLAPSED_ITEM_COUNT = 8;

const BreakdownRow = ({ item: { name, avatar, row }, figure, maxValue }) => {
  const styles = useStyles();
  const value = row[figure.field];
  return (
    <View accessible style={styles.row}>
      {avatar}
      <View style={styles.details}>
        <View style={styles.texts}>
          <ThemedText variant="item" style={styles.name}>
            {name}
          </ThemedText>
          <ThemedText variant="label" style={styles.value}>
            {formatFigure(figure, value)}
          </ThemedText>
        </View>
        <View style={styles.track}>
          {value > 0 && <View style={[styles.bar, { width: `${(100 * value) / maxValue}%` }]} />}
        </View>
        {figure.field !== "count" && (
          <ThemedText variant="caption" color="mutedText">
            {formatCount(row.count, "signal")}
          </ThemedText>
        )}
      </View>
    </View>
  );
};

/** Lists `items`, each an `{ id, name, avatar, row }`, from the highest value of `figure` to the lowest. */
const BreakdownPanel = ({ title, items, figure, style }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const getValue = ({ row }) => row[figure.field] ?? -1;
  const sortedItems = [...items].sort((left, right) => getValue(right) - getValue(left));
  const visibleItems = isExpanded ? sortedItems : sortedItems.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <Panel isPadded style={style}>
      <ThemedText role="heading" aria-level={2} variant="heading">
        {title}
      </ThemedText>
      {visibleItems.map((item) => (
        <BreakdownRow key={item.id} item={item} figure={figure} maxValue={getValue(sortedItems[0])} />
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <ActionButton
          label={isExpanded ? "Show fewer" : `Show all ${items.length}`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12 },
    details: { flex: 1, gap: 3 },
    texts: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      columnGap: 12,
    },
    name: { flexShrink: 1 },
    value: { marginLeft: "auto" },
    track: { height: 6, flexDirection: "row", borderRadius: 3, backgroundColor: colors.track },
    bar: { borderRadius: 3, backgroundColor: colors.info },
  }),
);

export default BreakdownPanel;
