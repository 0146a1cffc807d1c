import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/useTheme";
import { getTintColor } from "../../utils/color";
import { getInitial } from "../../utils/text";
import Icon from "./Icon";
import ThemedText from "./ThemedText";

/** A circle with an `icon` or the initial of `name`, in a `intent` of the theme or in a signal's `color`. */
const Avatar = ({ icon, name, intent = "info", color, diameter = 40 }) => {
  const colors = useColors();
  const backgroundColor = color ? getTintColor(color) : colors[`${intent}Fill`];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={diameter / 2} color={color ?? intent} />
      ) : (
        <ThemedText variant="heading" color={intent} allowFontScaling={false}>
          {getInitial(name)}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});

export default Avatar;
