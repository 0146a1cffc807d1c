import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { useUncoverOnUnmount } from "../../hooks/usePositionKey";
import { createStylesHook } from "../../hooks/useTheme";
import { DOUBLE_TAP_GUARD_MS } from "../../utils/pressGuard";
import ActionButton from "../common/ActionButton";
import PressGuard from "../common/PressGuard";
import ThemedText from "../common/ThemedText";

/**
 * A dialog that is open while it is mounted; `children` scroll. It is built on React Native's `Modal`
 * because Paper's `Dialog` lets TalkBack and the Tab key reach the screen behind it.
 */
const DialogLayout = ({ title, message, actions, dismissLabel = "Cancel", onDismiss, children }) => {
  const styles = useStyles();
  useUncoverOnUnmount();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <PressGuard durationMs={DOUBLE_TAP_GUARD_MS} style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <ThemedText variant="title" role="heading">
                {title}
              </ThemedText>
              {message && <ThemedText color="mutedText">{message}</ThemedText>}
            </View>
            {children}
          </ScrollView>
          <View style={[styles.actions, children && styles.dividedActions]}>
            {actions}
            <ActionButton label={dismissLabel} variant="text" onPress={onDismiss} />
          </View>
        </View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </PressGuard>
    </Modal>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      padding: 20,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      zIndex: 1,
      width: "100%",
      maxWidth: 400,
      maxHeight: "88%",
      overflow: "hidden",
      borderRadius: radius.badge,
      backgroundColor: colors.surface,
    },
    content: { paddingTop: 20 },
    heading: { gap: 8, paddingHorizontal: 20, paddingBottom: 8 },
    actions: { gap: 4, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 8 },
    dividedActions: { borderTopWidth: 1, borderTopColor: colors.divider },
  }),
);

export default DialogLayout;
