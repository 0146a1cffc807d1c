import { StyleSheet, View } from "react-native";
import WatchIcon from "./WatchIcon";
import WatchText from "./WatchText";

/** A `WatchText` after an icon of the same colour. */
const IconText = ({ icon, color = "mutedText", isCentered, style, ...textProps }) => (
  <View style={[styles.row, isCentered && styles.centered, style]}>
    <WatchIcon name={icon} size={13} color={color} style={styles.icon} />
    <WatchText color={color} style={styles.text} {...textProps} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  centered: { justifyContent: "center" },
  icon: { lineHeight: 16 },
  text: { flexShrink: 1 },
});

export default IconText;
