import { StyleSheet } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import WatchIcon from "./WatchIcon";
import WatchPressable from "./WatchPressable";
import WatchText from "./WatchText";

const VARIANTS = {
  primary: { text: "onPrimary", fill: "primary" },
  success: { text: "onSuccess", fill: "success" },
  successTonal: { text: "success", fill: "successFill" },
  warningTonal: { text: "warning", fill: "warningFill" },
  neutral: { text: "text", fill: "surface" },
};

/** Fills the width, unless it `isCompact`. */
const PillButton = ({ label, icon, variant = "primary", isCompact, style, ...pressableProps }) => {
  const { text, fill } = VARIANTS[variant];
  return (
    <WatchPressable
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: watchColors[fill] }, style]}
      {...pressableProps}
    >
      {icon && <WatchIcon name={icon} size={16} color={text} />}
      <WatchText variant="label" color={text} isCentered style={styles.label}>
        {label}
      </WatchText>
    </WatchPressable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, padding: 4 },
  compact: { alignSelf: "center", minWidth: 110, maxWidth: "100%", paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});

export default PillButton;
