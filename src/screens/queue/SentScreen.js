import EmptyState from "../../components/common/EmptyState";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import { FLOATING_TOAST_OFFSET } from "../../components/queue/SendButton";
import SentQueue from "../../components/queue/SentQueue";
import RecentSends from "../../components/send/RecentSends";
import { useSendSignal } from "../../hooks/send/useSendSignal";

const SentScreen = ({ navigation }) => {
  const sendSignal = useSendSignal();

  const repeatRecentSend = ({ draft, targetWarning }) =>
    targetWarning ? navigation.navigate("Send", { initialDraft: draft }) : sendSignal(draft);

  return (
    <ScreenLayout title="Sent" isScrollable={false} toastOffset={FLOATING_TOAST_OFFSET}>
      <SentQueue
        header={<RecentSends onSelect={repeatRecentSend} />}
        emptyState={
          <EmptyState
            icon="paper-plane"
            title="Nothing sent today"
            message="Tap Send to tell a teammate that a room is ready."
          />
        }
      />
    </ScreenLayout>
  );
};

export default SentScreen;
