import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useUncoverOnUnmount } from "../../hooks/usePositionKey";
import { createStylesHook } from "../../hooks/useTheme";
import { DOUBLE_TAP_GUARD_MS } from "../../utils/pressGuard";
import PressGuard from "../common/PressGuard";

/**
 * The backdrop and the surface of a dialog or a sheet, visible while it is mounted. It is built on React
 * Native's `Modal`, because Paper's lets TalkBack and the Tab key reach the screen behind it.
 */
const ModalFrame = ({ label, windowStyle, surfaceStyle, onDismiss, children }) => {
  const styles = useStyles();
  useUncoverOnUnmount();
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onDismiss}>
      <View style={[styles.window, windowStyle]}>
        <View style={[styles.surface, surfaceStyle]}>
          <PressGuard durationMs={DOUBLE_TAP_GUARD_MS} style={styles.content}>
            {children}
          </PressGuard>
        </View>
        <PressGuard durationMs={DOUBLE_TAP_GUARD_MS} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </PressGuard>
      </View>
    </Modal>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.backdrop },
    surface: {
      zIndex: 1,
      width: "100%",
      maxHeight: "92%",
      overflow: "hidden",
      backgroundColor: colors.surface,
    },
    content: { flexShrink: 1 },
  }),
);

export default ModalFrame;
