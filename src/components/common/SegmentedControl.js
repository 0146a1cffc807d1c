import { StyleSheet, View } from "react-native";
import { radius, size } from "../../constants/theme";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useTheme";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** `options` is a list of `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onValueChange, style }) => {
  const styles = useStyles();
  const isStacked = useIsStackedLayout() && options.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.horizontalTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, !isStacked && styles.horizontalSegment]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <ThemedText variant="label" color={isSelected ? "info" : "neutral"} style={styles.label}>
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: { borderRadius: radius.card, backgroundColor: colors.track },
    horizontalTrack: { flexDirection: "row" },
    segment: { minHeight: size.touchTarget, padding: 4, borderRadius: radius.card },
    horizontalSegment: { flex: 1 },
    indicator: { flexGrow: 1, justifyContent: "center", borderRadius: radius.control },
    selectedIndicator: { backgroundColor: colors.selectedSegment, boxShadow: `0 1px 2px ${colors.shadow}` },
    label: { textAlign: "center" },
  }),
);

export default SegmentedControl;
