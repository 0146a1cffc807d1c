import { useState } from "react";
import EmptyState from "../../components/common/EmptyState";
import SegmentedControl from "../../components/common/SegmentedControl";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import AvailabilityChip from "../../components/queue/AvailabilityChip";
import ReceivedQueue from "../../components/queue/ReceivedQueue";
import SendButton from "../../components/queue/SendButton";
import SetupPrompt from "../../components/settings/SetupPrompt";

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

  return (
    <ScreenLayout title="Received" action={<AvailabilityChip />} isScrollable={false}>
      <ReceivedQueue
        filter={filter}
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
