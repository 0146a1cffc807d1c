import { StyleSheet, View } from "react-native";
import { maxFontScale, size } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

/** Circles joined by lines. `steps` is a list of `{ icon, label }`. */
const StepIndicator = ({ steps, currentIndex }) => {
  const styles = useStyles();

  const getLineStyle = (endIndex) => {
    if (endIndex === 0 || endIndex === steps.length) return styles.line;
    return [styles.line, endIndex <= currentIndex ? styles.reached : styles.unreached];
  };

  return (
    <View style={styles.bar}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps.map(({ label }) => label).join(", ")}`}
        style={styles.steps}
      >
        {steps.map(({ icon, label }, index) => {
          const isReached = index <= currentIndex;
          return (
            <View key={icon} style={styles.step}>
              <View style={styles.marker}>
                <View style={getLineStyle(index)} />
                <View style={[styles.circle, isReached ? styles.reached : styles.unreached]}>
                  <Icon
                    name={index < currentIndex ? "checkmark" : icon}
                    size={16}
                    color={isReached ? "onPrimary" : "mutedText"}
                  />
                </View>
                <View style={getLineStyle(index + 1)} />
              </View>
              <ThemedText
                variant="caption"
                color={isReached ? "info" : "mutedText"}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.compact}
                style={styles.label}
              >
                {label}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
    steps: {
      width: "100%",
      maxWidth: size.maxContentWidth,
      alignSelf: "center",
      flexDirection: "row",
      paddingHorizontal: 8,
      paddingVertical: 10,
    },
    step: { flex: 1, gap: 4 },
    marker: { flexDirection: "row", alignItems: "center", gap: 6 },
    circle: { width: 30, height: 30, alignItems: "center", justifyContent: "center", borderRadius: 15 },
    line: { flex: 1, height: 2 },
    reached: { backgroundColor: colors.primary },
    unreached: { backgroundColor: colors.track },
    label: { paddingHorizontal: 2, textAlign: "center" },
  }),
);

export default StepIndicator;
