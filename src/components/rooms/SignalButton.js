import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { getSignalIcon } from "../../domain/directory";
import { formatAlertDelay } from "../../domain/sendLabels";
import { useSignalTint } from "../../hooks/rooms/useSignalTint";
import { useTargetLabels } from "../../hooks/rooms/useTargetLabels";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import OneTapSend from "../send/OneTapSend";

/** Names `signal` and `target`, and calls `onSend(signal)`. The optional `shortcutKey` replaces the send icon. */
const SignalButton = ({ signal, target, shortcutKey, isLarge, minHeight, positionKey, onSend }) => {
  const styles = useStyles();
  const { fillColor, borderColor, textColor } = useSignalTint(signal.colour);
  const { name, warning } = useTargetLabels(target);
  const delayText = formatAlertDelay(signal);

  return (
    <OneTapSend
      aria-label={[`Send ${signal.label} to ${name}`, warning, delayText].filter(Boolean).join(", ")}
      aria-keyshortcuts={shortcutKey}
      positionKey={positionKey}
      onSend={() => onSend(signal)}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        { minHeight, borderColor, backgroundColor: fillColor },
      ]}
    >
      <View style={styles.row}>
        <Icon name={getSignalIcon(signal)} size={isLarge ? 26 : 18} color={textColor} />
        <ThemedText variant={isLarge ? "display" : "label"} color={textColor} style={styles.text}>
          {signal.label}
        </ThemedText>
      </View>
      <View>
        {/* The line is kept while it is empty, so that a new warning moves no button. */}
        <ThemedText variant="caption" color={warning ? "warning" : "neutral"} numberOfLines={1}>
          {warning ?? delayText ?? "\u00A0"}
        </ThemedText>
        <View style={styles.row}>
          <ThemedText
            variant={isLarge ? "item" : "body"}
            color="neutral"
            numberOfLines={1}
            style={styles.text}
          >
            {name}
          </ThemedText>
          {shortcutKey ? (
            <ThemedText variant="label" color="neutral" style={[styles.shortcutKey, { borderColor }]}>
              {shortcutKey}
            </ThemedText>
          ) : (
            <Icon name="paper-plane" size={16} color={textColor} />
          )}
        </View>
      </View>
    </OneTapSend>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      justifyContent: "space-between",
      padding: 10,
      borderWidth: 1,
      borderRadius: radius.card,
    },
    largeButton: { paddingHorizontal: 20, paddingVertical: 16 },
    row: { flexDirection: "row", alignItems: "center", gap: 6 },
    text: { flex: 1 },
    shortcutKey: {
      minWidth: 28,
      paddingVertical: 2,
      borderWidth: 1,
      borderRadius: 6,
      textAlign: "center",
      backgroundColor: colors.surface,
    },
  }),
);

export default memo(SignalButton);
