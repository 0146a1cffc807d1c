import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useColors } from "../../../hooks/useTheme";
import Panel from "../../common/Panel";
import ThemedText from "../../common/ThemedText";

/** `usage` comes from `getPlanUsage`. */
const PlanMeter = ({ usage: { planName, usageText, signalCount, signalLimit, isAtLimit } }) => {
  const colors = useColors();
  return (
    <Panel isPadded>
      <View style={styles.texts}>
        <ThemedText variant="heading">{planName}</ThemedText>
        <ThemedText color="mutedText">{usageText}</ThemedText>
      </View>
      {/* In a browser, `ProgressBar` takes the whole height of its parent. */}
      <View>
        <ProgressBar
          aria-label={usageText}
          progress={isAtLimit ? 1 : signalCount / signalLimit}
          color={isAtLimit ? colors.warning : colors.info}
          style={styles.track}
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
  track: { height: 6, borderRadius: 3 },
});

export default PlanMeter;
