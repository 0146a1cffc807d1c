import { StyleSheet } from "react-native";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Panel from "./Panel";
import ThemedTextInput from "./ThemedTextInput";

/** Paper's `Searchbar` has 40 dp buttons, one of which does nothing. */
const SearchField = ({ label, value, onChangeText }) => (
  <Panel style={styles.panel}>
    <Icon name="search" color="mutedText" />
    <ThemedTextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
    />
    {value !== "" && <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 16 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 8 },
});

export default SearchField;
