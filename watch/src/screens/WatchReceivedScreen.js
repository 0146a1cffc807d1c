import { StyleSheet, View } from "react-native";
import { useRowPositions } from "../../../src/utils/useRowPositions";
import PillButton from "../components/PillButton";
import ScalingItem from "../components/ScalingItem";
import StaleQueueBanner, { STALE_QUEUE_TITLES, formatLastSync } from "../components/StaleQueueBanner";
import StatusHeader from "../components/StatusHeader";
import TitleHeader from "../components/TitleHeader";
import WatchLayout, { ITEM_GAP } from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import WatchPressGuard from "../components/WatchPressGuard";
import WatchRequestRow from "../components/WatchRequestRow";
import WatchText from "../components/WatchText";
import { useWatchClient, useWatchState } from "../hooks/useWatchClient";

const HEADER_KEY = "header";

/** Returns null for an empty queue, whose message is its heading. */
const formatTitle = ({ waitingCount, rows, omittedCount }) => {
  if (rows.length === 0) return null;
  if (waitingCount > 0) return `${waitingCount} waiting`;
  const pendingCount = rows.filter(({ isPending }) => isPending).length;
  return pendingCount > 0 ? `${pendingCount} pending` : `${rows.length + omittedCount} answered`;
};

/** An empty queue that is not live may be out of date, so it does not read "Nothing waiting". */
const getEmptyMessage = (queue) =>
  queue.connection === "live"
    ? { icon: "checkmark-circle-outline", color: "success", title: "Nothing waiting" }
    : {
        icon: "cloud-offline-outline",
        color: "warning",
        title: STALE_QUEUE_TITLES[queue.connection],
        help: formatLastSync(queue),
      };

const WatchReceivedScreen = ({ queue, navigateTo }) => {
  const { enableNotifications } = useWatchClient();
  const areNotificationsEnabled = useWatchState((state) => state.areNotificationsEnabled);
  const { rows, availability } = queue;
  const { positionKeys, recordLayout } = useRowPositions([HEADER_KEY, ...rows.map((row) => row.clientId)]);
  const [, ...rowPositionKeys] = positionKeys;

  const title = formatTitle(queue);
  const header = availability ? (
    <StatusHeader title={title} availability={availability} onPress={() => navigateTo({ name: "status" })} />
  ) : (
    <TitleHeader title={title} />
  );
  const alertsButton = !areNotificationsEnabled && (
    <PillButton
      label="Turn on alerts"
      icon="notifications"
      variant="warningTonal"
      isCompact
      onPress={enableNotifications}
    />
  );
  const sendButton = (
    <PillButton
      label="Send again"
      icon="paper-plane"
      variant="neutral"
      isCompact
      onPress={() => navigateTo({ name: "send" })}
    />
  );

  if (rows.length === 0) {
    return (
      <WatchLayout header={header}>
        <WatchMessage {...getEmptyMessage(queue)}>
          {alertsButton}
          {sendButton}
        </WatchMessage>
      </WatchLayout>
    );
  }

  const listHeader = (
    <View style={styles.group} onLayout={(event) => recordLayout(HEADER_KEY, event)}>
      {header}
      <StaleQueueBanner queue={queue} />
      {alertsButton}
    </View>
  );

  return (
    <WatchLayout header={listHeader} isList>
      {rows.map((row, index) => (
        <WatchPressGuard
          key={row.clientId}
          positionKey={rowPositionKeys[index]}
          style={styles.group}
          onLayout={(event) => recordLayout(row.clientId, event)}
        >
          <WatchRequestRow
            row={row}
            onPress={() => navigateTo({ name: "request", clientId: row.clientId })}
          />
        </WatchPressGuard>
      ))}
      {queue.omittedCount > 0 && (
        <WatchText color="mutedText" isCentered>
          {queue.omittedCount} more on your phone
        </WatchText>
      )}
      <ScalingItem>{sendButton}</ScalingItem>
    </WatchLayout>
  );
};

const styles = StyleSheet.create({
  group: { gap: ITEM_GAP },
});

export default WatchReceivedScreen;
