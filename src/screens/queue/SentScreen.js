import { useCallback } from "react";
import EmptyState from "../../components/common/EmptyState";
import SectionHeading from "../../components/common/SectionHeading";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import RequestList from "../../components/queue/RequestList";
import SendButton from "../../components/queue/SendButton";
import SentRow from "../../components/queue/SentRow";
import RecentSends from "../../components/send/RecentSends";
import { useCancelRequest } from "../../hooks/queue/useCancelRequest";
import { useOpenRequest } from "../../hooks/queue/useOpenRequest";
import { useSentRequests } from "../../hooks/queue/useSentRequests";
import { useSendSignal } from "../../hooks/send/useSendSignal";

const createSection = (heading, requests) =>
  requests.length > 0 ? [{ key: heading, heading }, ...requests] : [];

const SentScreen = ({ navigation }) => {
  const { openRequests, endedRequests } = useSentRequests();
  const openRequest = useOpenRequest();
  const cancelRequest = useCancelRequest();
  const sendSignal = useSendSignal();

  const repeatRecentSend = ({ draft, targetWarning }) =>
    targetWarning ? navigation.navigate("Send", { initialDraft: draft }) : sendSignal(draft);

  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <SectionHeading>{item.heading}</SectionHeading>
      ) : (
        <SentRow request={item} onOpen={openRequest} onCancel={cancelRequest} />
      ),
    [cancelRequest, openRequest],
  );

  return (
    <ScreenLayout title="Sent" isScrollable={false}>
      <RequestList
        items={[...createSection("Open", openRequests), ...createSection("Done today", endedRequests)]}
        renderItem={renderItem}
        header={<RecentSends onSelect={repeatRecentSend} />}
        emptyState={
          <EmptyState
            icon="paper-plane"
            title="Nothing sent today"
            message="Tap Send to tell a teammate that a room is ready."
          />
        }
      />
      <SendButton />
    </ScreenLayout>
  );
};

export default SentScreen;
