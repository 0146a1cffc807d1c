import { StyleSheet } from "react-native";
import EmptyState from "../../components/common/EmptyState";
import SegmentedControl from "../../components/common/SegmentedControl";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import AvailabilityChip from "../../components/queue/AvailabilityChip";
import ReceivedQueue from "../../components/queue/ReceivedQueue";
import { FLOATING_TOAST_OFFSET } from "../../components/queue/SendButton";
import RoomBoard, { BOARD_TOAST_OFFSET } from "../../components/rooms/RoomBoard";
import SetupPrompt from "../../components/settings/SetupPrompt";
import { useReceivedView } from "../../hooks/queue/useReceivedView";
import { useIsOffline } from "../../hooks/useConnection";
import { useIsWideLayout } from "../../hooks/useLayout";

const VIEW_OPTIONS = [
  { value: "member", label: "For me" },
  { value: "office", label: "Whole office" },
  { value: "rooms", label: "Rooms" },
];

const EMPTY_MESSAGES = {
  member: "Signals for you will show up here.",
  office: "Everyone’s signals will show up here.",
};

const OFFLINE_MESSAGE = "New signals can’t reach this device until it’s back online.";

const ReceivedScreen = () => {
  const [view, setView] = useReceivedView();
  const isOffline = useIsOffline();
  const isWideLayout = useIsWideLayout();

  const viewSelector = (
    <SegmentedControl
      label="Show"
      options={VIEW_OPTIONS}
      value={view}
      onValueChange={setView}
      style={isWideLayout && styles.wideSelector}
    />
  );

  return (
    <ScreenLayout
      title="Received"
      action={<AvailabilityChip />}
      isScrollable={false}
      toastOffset={view === "rooms" ? BOARD_TOAST_OFFSET : FLOATING_TOAST_OFFSET}
    >
      {view === "rooms" ? (
        <RoomBoard header={viewSelector} />
      ) : (
        <ReceivedQueue
          filter={view}
          header={viewSelector}
          emptyState={
            <EmptyState
              icon={isOffline ? "cloud-offline" : "checkmark-done"}
              title="Nothing waiting"
              message={isOffline ? OFFLINE_MESSAGE : EMPTY_MESSAGES[view]}
            >
              <SetupPrompt />
            </EmptyState>
          }
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  wideSelector: { width: 400 },
});

export default ReceivedScreen;
