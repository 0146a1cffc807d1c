import { StyleSheet, View } from "react-native";
import { radius, size } from "../../../constants/theme";
import { useColors } from "../../../hooks/useTheme";
import { getReadableColor } from "../../../utils/color";
import Icon from "../../common/Icon";
import Panel from "../../common/Panel";
import Touchable from "../../common/Touchable";

/** A radio group of circles. Each of `options` has a `value` and a `label`, and may have a `color` and an `icon`. */
const SwatchGrid = ({ label, options, columnCount, value, onValueChange }) => {
  const { surface } = useColors();
  // Slightly less than a column, so that rounding cannot wrap the last swatch of a line.
  const flexBasis = `${99 / columnCount}%`;
  return (
    <Panel role="radiogroup" aria-label={label} style={styles.panel}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onValueChange(option.value)}
          style={[styles.swatch, { flexBasis }]}
        >
          <View
            style={[
              styles.circle,
              option.color && { backgroundColor: getReadableColor(option.color, surface) },
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={24} color={option.color ? "surface" : "mutedText"} />
            )}
          </View>
        </Touchable>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 8 },
  swatch: {
    flexGrow: 1,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  circle: { width: 38, height: 38, alignItems: "center", justifyContent: "center", borderRadius: 19 },
});

export default SwatchGrid;
