import { useState } from "react";
import { useRowPositions } from "../../../src/utils/useRowPositions";
import IconText from "../components/IconText";
import ScalingItem from "../components/ScalingItem";
import SignalCard from "../components/SignalCard";
import StaleQueueBanner from "../components/StaleQueueBanner";
import TitleHeader from "../components/TitleHeader";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import WatchPressGuard from "../components/WatchPressGuard";
import WatchText from "../components/WatchText";
import { useIsSending, useWatchClient } from "../hooks/useWatchClient";

const STATUS_LABELS = { pending: "Pending", waiting: "Waiting" };

const RecentSendCard = ({ recentSend }) => {
  const { sendSignal } = useWatchClient();
  const { key, status, signalLabel, roomName, targetName, targetWarning } = recentSend;
  const statusLabel = STATUS_LABELS[useIsSending(key) ? "pending" : status];
  const summary = statusLabel ? `${statusLabel} · ${targetName}` : targetName;
  const description = [signalLabel, roomName, summary, targetWarning].filter(Boolean).join(", ");
  return (
    <SignalCard
      item={recentSend}
      aria-label={`Send again: ${description}`}
      onPress={() => sendSignal(recentSend)}
    >
      <WatchText color={statusLabel ? "warning" : "mutedText"} numberOfLines={2}>
        {summary}
      </WatchText>
      {targetWarning && (
        <IconText icon="warning" color="warning">
          {targetWarning}
        </IconText>
      )}
    </SignalCard>
  );
};

/** The phone moves a repeated signal to the top. This keeps the order of the first render, and appends new ones. */
const useInitialOrder = (recentSends) => {
  const [initialKeys] = useState(() => recentSends.map(({ key }) => key));
  const getSortIndex = ({ key }) =>
    initialKeys.includes(key) ? initialKeys.indexOf(key) : initialKeys.length;
  return [...recentSends].sort((left, right) => getSortIndex(left) - getSortIndex(right));
};

const SendAgainScreen = ({ queue }) => {
  const recentSends = useInitialOrder(queue.recentSends);
  const { positionKeys, recordLayout } = useRowPositions(recentSends.map(({ key }) => key));

  if (recentSends.length === 0) {
    return (
      <WatchLayout>
        <WatchMessage
          icon="paper-plane-outline"
          title="Nothing sent yet"
          help="Send a signal from your phone, then repeat it here with one tap."
        />
      </WatchLayout>
    );
  }

  return (
    <WatchLayout header={<TitleHeader title="Send again" />} isList>
      <StaleQueueBanner queue={queue} />
      {recentSends.map((recentSend, index) => (
        <WatchPressGuard
          key={recentSend.key}
          positionKey={`${queue.connection}/${positionKeys[index]}`}
          onLayout={(event) => recordLayout(recentSend.key, event)}
        >
          <ScalingItem>
            <RecentSendCard recentSend={recentSend} />
          </ScalingItem>
        </WatchPressGuard>
      ))}
    </WatchLayout>
  );
};

export default SendAgainScreen;
