import { StyleSheet } from "react-native";
import TextField from "../../common/TextField";

/** The text area of a `form` from `useListForm`. It is locked during a save, which rewrites its text. */
const ListField = ({ form, ...fieldProps }) => (
  <TextField
    control={form.control}
    name="text"
    multiline
    autoFocus
    autoCorrect={false}
    editable={!form.isSaving}
    style={styles.input}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 200, verticalAlign: "top" },
});

export default ListField;
