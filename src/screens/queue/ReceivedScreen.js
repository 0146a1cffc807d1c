import { useState } from "react";
import { StyleSheet } from "react-native";
import EmptyState from "../../components/common/EmptyState";
import SegmentedControl from "../../components/common/SegmentedControl";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import AvailabilityChip from "../../components/queue/AvailabilityChip";
import ReceivedQueue from "../../components/queue/ReceivedQueue";
import { FLOATING_TOAST_OFFSET } from "../../components/queue/SendButton";
import SetupPrompt from "../../components/settings/SetupPrompt";
import { useIsWideLayout } from "../../hooks/useLayout";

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
  const isWideLayout = useIsWideLayout();

  return (
    <ScreenLayout
      title="Received"
      action={<AvailabilityChip />}
      isScrollable={false}
      toastOffset={FLOATING_TOAST_OFFSET}
    >
      <ReceivedQueue
        filter={filter}
        header={
          <SegmentedControl
            label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onValueChange={setFilter}
            style={isWideLayout && styles.wideFilter}
          />
        }
        emptyState={
          <EmptyState icon="checkmark-done" title="Nothing waiting" message={EMPTY_MESSAGES[filter]}>
            <SetupPrompt />
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  wideFilter: { width: 400 },
});

export default ReceivedScreen;
