import { StyleSheet, View } from "react-native";
import { maxFontScale } from "../../constants/theme";
import Icon from "../common/Icon";
import StatusDot from "../common/StatusDot";
import ThemedText from "../common/ThemedText";

const MemberStatus = ({ label, spokenLabel, intent, icon, labelColor = "mutedText" }) => (
  <View role={spokenLabel && "img"} aria-label={spokenLabel} style={styles.status}>
    {icon ? <Icon name={icon} size={16} color={intent} /> : <StatusDot intent={intent} />}
    <ThemedText
      color={labelColor}
      numberOfLines={2}
      maxFontSizeMultiplier={maxFontScale.compact}
      style={styles.label}
    >
      {label}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  status: { maxWidth: "40%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});

export default MemberStatus;
