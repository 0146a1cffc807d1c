import { StyleSheet } from "react-native";
import { maxFontScale } from "../../constants/theme";
import ThemedText from "./ThemedText";

/** Says why the button below it is disabled. */
const FooterNote = ({ children }) => (
  <ThemedText color="mutedText" isLive maxFontSizeMultiplier={maxFontScale.compact} style={styles.note}>
    {children}
  </ThemedText>
);

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});

export default FooterNote;
