import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import useLatestCallback from "use-latest-callback";
import { omitArchived } from "../../domain/directory";
import { getSignalTarget } from "../../domain/targets";
import { useRoomTarget } from "../../hooks/rooms/useRoomTarget";
import { useSendSignal } from "../../hooks/send/useSendSignal";
import { useHasKeyboard, useShortcutKeys } from "../../hooks/useKeyboard";
import { useIsStackedLayout, useIsWideLayout } from "../../hooks/useLayout";
import { useDirectory } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import SectionHeading from "../common/SectionHeading";
import Columns from "./Columns";
import SignalButton from "./SignalButton";
import TargetChips from "./TargetChips";

const SHORTCUT_KEYS = [..."123456789"];
/** The share of a wide window's height that the signal buttons fill. */
const BUTTON_AREA_RATIO = 0.58;
const MAX_TWO_COLUMN_SIGNAL_COUNT = 6;
/** The panel width, at font scale 1, from which four targets fit one row without a truncated name. */
const MIN_FOUR_TARGET_WIDTH = 600;

/** A room's targets, and one button for each signal. */
const RoomSendPanel = ({ roomId }) => {
  const navigation = useNavigation();
  const directory = useDirectory();
  const sendSignal = useSendSignal();
  const { targets, selectedTarget, selectTarget } = useRoomTarget(roomId);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const phoneColumnCount = useIsStackedLayout() ? 1 : 2;
  const areKeysShown = useHasKeyboard() && isWideLayout;
  const [chipsLayout, setChipsLayout] = useState({ width: Infinity, height: 0 });

  const signals = omitArchived(directory.signals);
  const hasThreeColumns = isWideLayout && signals.length > MAX_TWO_COLUMN_SIGNAL_COUNT;
  const columnCount = hasThreeColumns ? 3 : phoneColumnCount;
  const hasFourTargetColumns = isWideLayout && chipsLayout.width / fontScale >= MIN_FOUR_TARGET_WIDTH;
  const rowCount = Math.ceil(signals.length / columnCount);

  const recordChipsLayout = ({ nativeEvent: { layout } }) => {
    // A browser reports a size of 0 while another screen covers this one.
    if (layout.width > 0) setChipsLayout(layout);
  };

  const getButtonTarget = (signal) => getSignalTarget(signal, selectedTarget, directory);

  // The buttons get stable props, so that they do not render again when a preloaded screen gets its room.
  const sendToRoom = useLatestCallback((signal) =>
    sendSignal({ signalTypeId: signal.id, roomId, note: null, ...getButtonTarget(signal) }),
  );

  useShortcutKeys((keyName) => {
    const signal = signals[SHORTCUT_KEYS.indexOf(keyName)];
    if (signal && selectedTarget) sendToRoom(signal);
  });

  if (!selectedTarget) return null;

  const renderButton = (signal, index) => (
    <SignalButton
      key={signal.id}
      signal={signal}
      target={getButtonTarget(signal)}
      shortcutKey={areKeysShown ? SHORTCUT_KEYS[index] : undefined}
      isLarge={isWideLayout && !hasThreeColumns}
      minHeight={isWideLayout ? (windowHeight * BUTTON_AREA_RATIO) / rowCount : undefined}
      positionKey={`${index}/${chipsLayout.height}`}
      onSend={sendToRoom}
    />
  );

  return (
    <View style={styles.panel}>
      <View onLayout={recordChipsLayout} style={styles.targets}>
        <SectionHeading>Send to</SectionHeading>
        <TargetChips
          targets={targets}
          selectedTarget={selectedTarget}
          columnCount={hasFourTargetColumns ? 4 : phoneColumnCount}
          onSelect={selectTarget}
        />
      </View>
      <Columns columnCount={columnCount}>{signals.map(renderButton)}</Columns>
      <ActionButton
        label="Add a note or choose someone else"
        variant="text"
        onPress={() => navigation.navigate("Send", { initialDraft: { roomId, ...selectedTarget } })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: 8 },
  targets: { gap: 6, paddingBottom: 6 },
});

export default RoomSendPanel;
