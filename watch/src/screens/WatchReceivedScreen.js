import { Fragment } from "react";
import PillButton from "../components/PillButton";
import ScalingItem from "../components/ScalingItem";
import SignalCard from "../components/SignalCard";
import StaleQueueBanner, { STALE_QUEUE_TITLES, formatLastSync } from "../components/StaleQueueBanner";
import WatchAnswerButtons from "../components/WatchAnswerButtons";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import WatchText from "../components/WatchText";
import WatchTimer from "../components/WatchTimer";
import { useRowPressGuard } from "../hooks/usePressGuard";
import { useWatchClient, useWatchState } from "../hooks/useWatchClient";

const EMPTY_TITLE = "Nothing waiting";

const canAnswer = ({ actions }) => actions.includes("done");

const formatSummary = (row) =>
  `${row.senderName} · ${(!canAnswer(row) && row.assigneeText) || row.targetText}`;

const formatTitle = ({ waitingCount }) => (waitingCount === 0 ? EMPTY_TITLE : `${waitingCount} waiting`);

/** An empty queue that is not live says nothing about what is waiting now. */
const getEmptyMessage = (queue) =>
  queue.connection === "live"
    ? { icon: "checkmark", color: "success", title: EMPTY_TITLE }
    : {
        icon: "offline",
        color: "warning",
        title: STALE_QUEUE_TITLES[queue.connection],
        help: formatLastSync(queue),
      };

const WatchReceivedScreen = ({ queue, onOpenRequest, onOpenSend }) => {
  const { transitionRequest, enableNotifications } = useWatchClient();
  const areNotificationsEnabled = useWatchState((state) => state.areNotificationsEnabled);
  const isLive = queue.connection === "live";
  const guardPress = useRowPressGuard(
    queue.rows.map((row) => ({ key: row.clientId, hasButtons: canAnswer(row) })),
    `${isLive}/${areNotificationsEnabled}`,
  );

  const alertsButton = !areNotificationsEnabled && (
    <PillButton
      label="Turn on alerts"
      icon="bell"
      variant="warningTonal"
      isCompact
      onPress={enableNotifications}
    />
  );
  const sendButton = (
    <PillButton label="Send again" icon="send" variant="neutral" isCompact onPress={onOpenSend} />
  );

  if (queue.rows.length === 0) {
    return (
      <WatchLayout>
        <WatchMessage {...getEmptyMessage(queue)}>
          {alertsButton}
          {sendButton}
        </WatchMessage>
      </WatchLayout>
    );
  }

  return (
    <WatchLayout title={isLive && formatTitle(queue)} isList>
      {!isLive && <StaleQueueBanner queue={queue} />}
      {alertsButton}
      {queue.rows.map((row) => (
        <Fragment key={row.clientId}>
          <ScalingItem>
            <SignalCard
              item={row}
              trailing={<WatchTimer row={row} />}
              summary={formatSummary(row)}
              accessibilityHint="Opens the request"
              onPress={guardPress(row.clientId, () => onOpenRequest(row))}
            />
          </ScalingItem>
          {canAnswer(row) && (
            <ScalingItem>
              <WatchAnswerButtons row={row} onAction={guardPress(row.clientId, transitionRequest)} />
            </ScalingItem>
          )}
        </Fragment>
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

export default WatchReceivedScreen;
