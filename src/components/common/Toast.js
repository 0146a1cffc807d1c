import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { maxFontScale, radius, size, typography } from "../../constants/theme";
import { useRuntime } from "../../hooks/useRuntime";
import { insertNoBreakSpaces } from "../../utils/text";
import { useIsPressBlocked } from "../../utils/usePressGuard";
import ThemedText from "./ThemedText";

/** Calls `onDismiss` after the press of its button. Its timeout is in `ToastProvider`. */
const Toast = ({ message, detail, action = { label: "OK" }, onDismiss }) => {
  const isPressBlocked = useIsPressBlocked({ scheduler: useRuntime().adapters.scheduler });
  return (
    <Snackbar
      visible
      role="alert"
      // By default a touch on the padding reaches the control below.
      pointerEvents="auto"
      duration={Infinity}
      onDismiss={onDismiss}
      action={{
        ...action,
        disabled: isPressBlocked,
        maxFontSizeMultiplier: maxFontScale.compact,
        contentStyle: styles.button,
        labelStyle: typography.label,
      }}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <ThemedText variant="label" color="onInverseSurface" maxFontSizeMultiplier={maxFontScale.compact}>
        {insertNoBreakSpaces(message)}
      </ThemedText>
      {detail && (
        <ThemedText color="onInverseSurface" maxFontSizeMultiplier={maxFontScale.compact}>
          {insertNoBreakSpaces(detail)}
        </ThemedText>
      )}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { position: "relative", paddingHorizontal: 8, paddingBottom: 0 },
  toast: { borderRadius: radius.control },
  button: { minHeight: size.touchTarget },
});

export default Toast;
