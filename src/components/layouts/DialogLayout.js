import { ScrollView, StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import ThemedText from "../common/ThemedText";
import ModalFrame from "./ModalFrame";

/** A dialog that is visible while it is mounted. `children` scroll, and `actions` stay below them. */
const DialogLayout = ({ title, message, actions, dismissLabel = "Cancel", onDismiss, children }) => {
  const styles = useStyles();
  return (
    <ModalFrame label={title} windowStyle={styles.window} surfaceStyle={styles.dialog} onDismiss={onDismiss}>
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
    </ModalFrame>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    window: { padding: 20 },
    dialog: { maxWidth: 400, borderRadius: radius.badge },
    content: { paddingTop: 20 },
    heading: { gap: 8, paddingHorizontal: 20, paddingBottom: 8 },
    actions: { gap: 4, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 8 },
    dividedActions: { borderTopWidth: 1, borderTopColor: colors.divider },
  }),
);

export default DialogLayout;
