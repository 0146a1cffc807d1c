import { StyleSheet, View } from "react-native";
import { maxFontScale, radius } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";
import Icon from "./Icon";
import InlineButton from "./InlineButton";
import ThemedText from "./ThemedText";

/** A message across the screen, or with `isInline` a rounded one within the content. */
const Banner = ({ intent = "warning", icon, message, actionLabel, onActionPress, isInline }) => (
  <View
    aria-live="polite"
    style={[styles.banner, isInline && styles.inline, { backgroundColor: useColors()[`${intent}Fill`] }]}
  >
    <Icon name={icon} color={intent} />
    <ThemedText
      color={intent}
      maxFontSizeMultiplier={isInline ? undefined : maxFontScale.compact}
      style={styles.message}
    >
      {message}
    </ThemedText>
    {actionLabel && <InlineButton label={actionLabel} color={intent} onPress={onActionPress} />}
  </View>
);

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingRight: 6 },
  inline: { borderRadius: radius.control },
  // Without `minWidth`, a browser does not wrap a long word such as an email address.
  message: { flex: 1, minWidth: 0, paddingHorizontal: 10, paddingVertical: 12 },
});

export default Banner;
