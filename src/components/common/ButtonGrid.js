import { StyleSheet, View } from "react-native";
import { useIsStackedLayout } from "../../hooks/useLayout";
import ActionButton from "./ActionButton";

/** Outlined buttons, three to a row, or two with a large font. Each of `buttons` holds an `ActionButton`'s props. */
const ButtonGrid = ({ buttons }) => {
  const buttonStyle = useIsStackedLayout() ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {buttons.map((buttonProps) => (
        <ActionButton
          key={buttonProps.label}
          variant="outlined"
          style={[styles.button, buttonStyle]}
          {...buttonProps}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, paddingHorizontal: 2 },
  third: { flexBasis: "28%" },
  half: { minWidth: "40%" },
});

export default ButtonGrid;
