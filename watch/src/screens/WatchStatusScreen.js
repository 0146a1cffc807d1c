import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES, BUSY_DURATIONS } from "../../../src/constants/availability";
import { DOUBLE_TAP_GUARD_MS } from "../../../src/utils/pressGuard";
import PillButton from "../components/PillButton";
import { getAvailabilityStyle } from "../components/StatusHeader";
import WatchLayout, { ITEM_GAP } from "../components/WatchLayout";
import WatchPressGuard from "../components/WatchPressGuard";
import WatchText from "../components/WatchText";
import { useWatchClient } from "../hooks/useWatchClient";

const AVAILABLE_CHOICE = { label: AVAILABILITY_STYLES.available.label, available: true, busyMinutes: null };

const WatchStatusScreen = ({ availability, onClose }) => {
  const { updateAvailability } = useWatchClient();
  const isAvailable = availability.status === "available";

  const selectChoice = (choice) => {
    updateAvailability(choice);
    onClose();
  };

  return (
    <WatchLayout isList={!isAvailable}>
      <WatchPressGuard positionKey={isAvailable} durationMs={DOUBLE_TAP_GUARD_MS} style={styles.content}>
        {!isAvailable && (
          <>
            <WatchText
              variant="label"
              color={getAvailabilityStyle(availability).intent}
              isCentered
              style={styles.status}
            >
              {availability.isPending ? `Pending: ${availability.text}` : availability.text}
            </WatchText>
            <PillButton
              label={AVAILABLE_CHOICE.label}
              variant="success"
              isCompact
              onPress={() => selectChoice(AVAILABLE_CHOICE)}
            />
          </>
        )}
        <WatchText role="heading" variant="heading" isCentered>
          Busy for
        </WatchText>
        <View style={styles.grid}>
          {BUSY_DURATIONS.map(({ minutes, label }) => (
            <PillButton
              key={label}
              label={label}
              aria-label={`Busy: ${label}`}
              variant="warningTonal"
              style={styles.duration}
              onPress={() =>
                selectChoice({
                  label: AVAILABILITY_STYLES.busy.label,
                  available: false,
                  busyMinutes: minutes,
                })
              }
            />
          ))}
        </View>
      </WatchPressGuard>
    </WatchLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: ITEM_GAP, paddingBottom: 16 },
  status: { paddingHorizontal: "10%" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  duration: { flexGrow: 1, minWidth: "30%" },
});

export default WatchStatusScreen;
