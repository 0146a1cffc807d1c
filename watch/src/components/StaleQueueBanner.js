import { StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import WatchText from "./WatchText";

export const STALE_QUEUE_TITLES = { offline: "Phone offline", connecting: "Phone connecting…" };

export const formatLastSync = ({ lastSyncText }) => `Last synced at ${lastSyncText}`;

/** Renders nothing while the phone is connected to the server. */
const StaleQueueBanner = ({ queue }) =>
  queue.connection !== "live" && (
    <View aria-live="polite" style={styles.banner}>
      <WatchText variant="label" color="warning" isCentered>
        {STALE_QUEUE_TITLES[queue.connection]}
      </WatchText>
      <WatchText color="warning" isCentered>
        {formatLastSync(queue)}
      </WatchText>
    </View>
  );

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: "-10%",
    paddingHorizontal: "10%",
    paddingVertical: 3,
    backgroundColor: watchColors.warningFill,
  },
});

export default StaleQueueBanner;
