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
        { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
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
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

export default ActionButton;
