import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/**
 * A row that starts with an `icon` name or a `leading` element. With `onPress` it is a control, and ends
 * in a chevron unless `trailing` is given; pass null for neither.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  subtitleColor = "mutedText",
  trailing,
  isDestructive,
  onPress,
  style,
  ...controlProps
}) => {
  const titleColor = controlProps.disabled ? "mutedText" : "text";
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={isDestructive ? "error" : "info"} /> : leading}
      <View style={styles.texts}>
        <ThemedText variant="item" color={isDestructive ? "error" : titleColor}>
          {title}
        </ThemedText>
        {Boolean(subtitle) && <ThemedText color={subtitleColor}>{subtitle}</ThemedText>}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" color="mutedText" /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...controlProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});

export default ListRow;
