import { ActivityIndicator, StyleSheet } from "react-native";
import { radius, size } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { text: "onPrimary", fill: "primary" },
  success: { text: "onPrimary", fill: "confirm" },
  successTonal: { text: "success", fill: "successFill" },
  successOutlined: { text: "success", fill: "surface", border: "success" },
  destructive: { text: "onPrimary", fill: "destructive" },
  destructiveTonal: { text: "error", fill: "errorFill" },
  outlined: { text: "info", fill: "surface", border: "info" },
  text: { text: "info" },
  disabled: { text: "mutedText", fill: "disabledFill" },
};

/** Unlike Paper's `Button`, it wraps its label, which a large font size needs. */
const ActionButton = ({
  label,
  icon,
  variant = "primary",
  isDisabled,
  isLoading,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const { text, fill, border } = VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] ?? "transparent" },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} color={text} />}
      <ThemedText variant="heading" color={text} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 8,
    // Every variant has a border, so that buttons side by side get equal widths.
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

export default ActionButton;
