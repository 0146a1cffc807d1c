import { StyleSheet, View } from "react-native";
import { formatWaitSeconds } from "../../domain/waitTimes";
import { useIsStackedLayout } from "../../hooks/useLayout";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";

const Metric = ({ label, value }) => (
  <Panel accessible style={styles.metric}>
    <ThemedText variant="display">{value}</ThemedText>
    <ThemedText variant="caption" color="mutedText">
      {label}
    </ThemedText>
  </Panel>
);

const WaitSummary = ({ report: { medianSeconds, p90Seconds, count } }) => (
  <View style={[styles.metrics, !useIsStackedLayout() && styles.horizontalMetrics]}>
    <Metric label="Typical wait" value={formatWaitSeconds(medianSeconds)} />
    <Metric label="9 in 10 within" value={formatWaitSeconds(p90Seconds)} />
    <Metric label={count === 1 ? "Signal" : "Signals"} value={count.toLocaleString("en-US")} />
  </View>
);

const styles = StyleSheet.create({
  metrics: { gap: 8 },
  horizontalMetrics: { flexDirection: "row", flexWrap: "wrap" },
  metric: { minWidth: "28%", flexGrow: 1, paddingHorizontal: 10, paddingVertical: 12 },
});

export default WaitSummary;
