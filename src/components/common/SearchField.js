import { StyleSheet, TextInput } from "react-native";
import { size, typography } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Panel from "./Panel";

/** Paper's `Searchbar` has 40 dp buttons, one of which does nothing. */
const SearchField = ({ label, value, onChangeText }) => {
  const colors = useColors();
  return (
    <Panel style={styles.panel}>
      <Icon name="search" color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.info}
        selectionHandleColor={colors.info}
        selectionColor={colors.infoFill}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: 8,
    fontSize: typography.item.fontSize,
    // The caret shows the focus; a browser's square outline would cut through the panel.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

export default SearchField;
