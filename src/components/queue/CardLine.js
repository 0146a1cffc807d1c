import { PixelRatio, StyleSheet, View } from "react-native";
import { typography } from "../../constants/theme";
import { insertNoBreakSpaces } from "../../utils/text";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

/** One line of detail on a card. With an `intent` it is emphasized in that colour. */
const CardLine = ({ icon, intent, children }) => {
  const color = intent ?? "mutedText";
  return (
    <View style={styles.line}>
      {icon && (
        <View style={[styles.icon, { height: typography.body.lineHeight * PixelRatio.getFontScale() }]}>
          <Icon name={icon} size={16} color={color} />
        </View>
      )}
      <ThemedText color={color} style={[styles.text, intent && styles.emphasizedText]}>
        {insertNoBreakSpaces(children)}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { maxWidth: "100%", flexDirection: "row", gap: 6 },
  icon: { justifyContent: "center" },
  text: { flexShrink: 1 },
  emphasizedText: { fontWeight: "500" },
});

export default CardLine;
