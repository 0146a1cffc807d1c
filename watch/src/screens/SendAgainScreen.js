import ScalingItem from "../components/ScalingItem";
import SignalCard from "../components/SignalCard";
import StaleQueueBanner from "../components/StaleQueueBanner";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import { useRowPressGuard } from "../hooks/usePressGuard";
import { useIsSending, useWatchClient } from "../hooks/useWatchClient";

const STATUS_LABELS = { ready: null, pending: "Pending", waiting: "Waiting", unreachable: "Unavailable" };

const RecentSendCard = ({ recentSend, onPress }) => {
  const { key, status, signalLabel, roomName, targetName } = recentSend;
  const statusLabel = STATUS_LABELS[useIsSending(key) ? "pending" : status];
  const summary = statusLabel ? `${statusLabel} · ${targetName}` : targetName;
  return (
    <SignalCard
      item={recentSend}
      summary={summary}
      summaryColor={statusLabel ? "warning" : "mutedText"}
      aria-label={`Send again: ${signalLabel}, ${roomName}, ${summary}`}
      onPress={() => onPress(recentSend)}
    />
  );
};

const SendAgainScreen = ({ queue }) => {
  const { sendSignal } = useWatchClient();
  const isLive = queue.connection === "live";
  const guardPress = useRowPressGuard(queue.recentSends, isLive);

  if (queue.recentSends.length === 0) {
    return (
      <WatchLayout>
        <WatchMessage
          icon="send"
          title="Nothing sent yet"
          help="Send a signal from your phone, then repeat it here with one tap."
        />
      </WatchLayout>
    );
  }

  return (
    <WatchLayout title="Send again" isList>
      {!isLive && <StaleQueueBanner queue={queue} />}
      {queue.recentSends.map((recentSend) => (
        <ScalingItem key={recentSend.key}>
          <RecentSendCard recentSend={recentSend} onPress={guardPress(recentSend.key, sendSignal)} />
        </ScalingItem>
      ))}
    </WatchLayout>
  );
};

export default SendAgainScreen;
