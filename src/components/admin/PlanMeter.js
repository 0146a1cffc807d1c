import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/useTheme";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";

/** `usage` comes from `getPlanUsage`. */
const PlanMeter = ({ usage: { planName, usageText, signalCount, signalLimit, isAtLimit } }) => {
  const colors = useColors();
  return (
    <Panel isPadded>
      <View style={styles.texts}>
        <ThemedText variant="heading">{planName}</ThemedText>
        <ThemedText color="mutedText">{usageText}</ThemedText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View
          style={{
            width: isAtLimit ? "100%" : `${(100 * signalCount) / signalLimit}%`,
            backgroundColor: isAtLimit ? colors.warning : colors.info,
          }}
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  track: { height: 6, flexDirection: "row", overflow: "hidden", borderRadius: 3 },
});

export default PlanMeter;
