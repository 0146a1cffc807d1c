import { StyleSheet, View } from "react-native";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { formatWaitSeconds } from "../../utils/waitTimes";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";

const Figure = ({ label, value }) => (
  <Panel accessible style={styles.figure}>
    <ThemedText variant="display">{value}</ThemedText>
    <ThemedText variant="caption" color="mutedText">
      {label}
    </ThemedText>
  </Panel>
);

const WaitSummary = ({ report: { medianSeconds, p90Seconds, count } }) => (
  <View style={[styles.figures, !useIsStackedLayout() && styles.horizontalFigures]}>
    <Figure label="Typical wait" value={formatWaitSeconds(medianSeconds)} />
    <Figure label="9 in 10 within" value={formatWaitSeconds(p90Seconds)} />
    <Figure label={count === 1 ? "Signal" : "Signals"} value={count.toLocaleString("en-US")} />
  </View>
);

const styles = StyleSheet.create({
  figures: { gap: 8 },
  horizontalFigures: { flexDirection: "row", flexWrap: "wrap" },
  figure: { minWidth: "28%", flexGrow: 1, paddingHorizontal: 10, paddingVertical: 12 },
});

export default WaitSummary;
