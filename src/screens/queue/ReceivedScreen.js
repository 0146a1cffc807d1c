import { useCallback, useState } from "react";
import EmptyState from "../../components/common/EmptyState";
import ScreenLayout from "../../components/common/ScreenLayout";
import SegmentedControl from "../../components/common/SegmentedControl";
import AvailabilityChip from "../../components/queue/AvailabilityChip";
import ReceivedRow from "../../components/queue/ReceivedRow";
import RequestGrid from "../../components/queue/RequestGrid";
import RequestList from "../../components/queue/RequestList";
import SendButton from "../../components/queue/SendButton";
import SetupPrompt from "../../components/settings/SetupPrompt";
import { useGuardedTransition } from "../../hooks/queue/useGuardedTransition";
import { useOpenRequest } from "../../hooks/queue/useOpenRequest";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSessionState } from "../../hooks/useSession";
import { getReceivedRequests } from "../../utils/requestRules";

const FILTER_OPTIONS = [
  { value: "member", label: "For me" },
  { value: "office", label: "Whole office" },
];

const EMPTY_MESSAGES = {
  member: "Signals for you will show up here.",
  office: "Everyone’s signals will show up here.",
};

const ReceivedScreen = () => {
  const [filter, setFilter] = useState("member");
  const [bannerHeight, setBannerHeight] = useState(0);
  const requests = useSessionState(({ openRequests, member }) =>
    filter === "member" ? getReceivedRequests(openRequests, member.id) : openRequests,
  );
  const openRequest = useOpenRequest();
  const transitionRequest = useGuardedTransition(requests, bannerHeight);
  const RequestCollection = useIsWideLayout() ? RequestGrid : RequestList;

  const renderItem = useCallback(
    ({ item }) => <ReceivedRow request={item} onOpen={openRequest} onAction={transitionRequest} />,
    [openRequest, transitionRequest],
  );

  return (
    <ScreenLayout
      title="Received"
      action={<AvailabilityChip />}
      isScrollable={false}
      onBannersLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
    >
      <RequestCollection
        items={requests}
        renderItem={renderItem}
        header={
          <SegmentedControl label="Show" options={FILTER_OPTIONS} value={filter} onValueChange={setFilter} />
        }
        emptyState={
          <EmptyState icon="checkmark-done" title="Nothing waiting" message={EMPTY_MESSAGES[filter]}>
            <SetupPrompt />
          </EmptyState>
        }
      />
      <SendButton />
    </ScreenLayout>
  );
};

export default ReceivedScreen;
