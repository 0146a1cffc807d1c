import { StyleSheet } from "react-native";
import ThemedText from "./ThemedText";

/** Says why the button below it is disabled. */
const FooterNote = ({ children }) => (
  <ThemedText color="mutedText" isLive style={styles.note}>
    {children}
  </ThemedText>
);

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});

export default FooterNote;
