import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import { useColors } from "../../hooks/useTheme";
import { useVisibleToast } from "../../hooks/useToast";
import { BLOCKED_OPACITY, useIsPressBlocked } from "../../utils/usePressGuard";
import Toast from "../common/Toast";

/** Dims and blocks the area that a toast covered, and no other, for the duration of the press guard. */
const UncoveredArea = ({ height }) => {
  const backgroundColor = useColors().background;
  const isPressBlocked = useIsPressBlocked({ scheduler: useRuntime().adapters.scheduler });
  return isPressBlocked && <View style={[styles.uncoveredArea, { height, backgroundColor }]} />;
};

/**
 * A screen's position for the toast. It takes space below the content, so that it covers nothing, unless it
 * has to float at `floatingOffset`, above a floating button.
 */
const FocusedToastSlot = ({ floatingOffset }) => {
  const toast = useVisibleToast();
  const [toastHeight, setToastHeight] = useState(0);

  return (
    <View style={[styles.slot, floatingOffset && { position: "absolute", bottom: floatingOffset }]}>
      {toast ? (
        <View key={toast.id} onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}>
          <Toast {...toast} />
        </View>
      ) : (
        <UncoveredArea height={toastHeight} />
      )}
    </View>
  );
};

/** Only the focused screen shows the toast, and only after that screen's first frame. */
const ToastSlot = (slotProps) => {
  const isFocused = useIsFocused();
  const wasFocused = useDeferredValue(isFocused, false);
  return isFocused && wasFocused && <FocusedToastSlot {...slotProps} />;
};

const styles = StyleSheet.create({
  slot: { width: "100%", maxWidth: 480, alignSelf: "center" },
  uncoveredArea: { opacity: 1 - BLOCKED_OPACITY },
});

export default ToastSlot;
