import { StyleSheet, View } from "react-native";
import Avatar from "./Avatar";
import ThemedText from "./ThemedText";

/** `children` are the buttons below the message. */
const EmptyState = ({ icon, intent, title, message, children }) => (
  <View style={styles.container}>
    <Avatar icon={icon} intent={intent} diameter={80} />
    <ThemedText role="heading" variant="title" style={styles.title}>
      {title}
    </ThemedText>
    <ThemedText color="mutedText" style={styles.message}>
      {message}
    </ThemedText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, paddingVertical: 16 },
  title: { marginTop: 4, textAlign: "center" },
  message: { maxWidth: 320, textAlign: "center" },
  actions: { width: "100%", maxWidth: 360, gap: 8, marginTop: 12 },
});

export default EmptyState;
