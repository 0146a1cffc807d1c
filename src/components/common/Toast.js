import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { SECOND_MS } from "../../constants/durations";
import { radius, size } from "../../constants/theme";
import { useIsWideLayout } from "../../hooks/useLayout";
import ThemedText from "./ThemedText";

const TOAST_DURATION_MS = 6 * SECOND_MS;

const Toast = ({ message, detail, action = { label: "OK" }, onDismiss }) => (
  <Snackbar
    visible
    role="alert"
    duration={TOAST_DURATION_MS}
    action={{ ...action, contentStyle: styles.actionContent }}
    onDismiss={onDismiss}
    wrapperStyle={[styles.wrapper, useIsWideLayout() && styles.wideWrapper]}
    style={styles.toast}
  >
    <View>
      <ThemedText variant="label" color="onInverseSurface">
        {message}
      </ThemedText>
      {detail && <ThemedText color="onInverseSurface">{detail}</ThemedText>}
    </View>
  </Snackbar>
);

const styles = StyleSheet.create({
  // Clears the tab bar and the Send button.
  wrapper: { bottom: 140, maxWidth: size.maxContentWidth, alignSelf: "center" },
  // Clears a footer's button.
  wideWrapper: { bottom: 80, maxWidth: 440 },
  toast: { marginHorizontal: 16, borderRadius: radius.control },
  actionContent: { minHeight: size.touchTarget },
});

export default Toast;
