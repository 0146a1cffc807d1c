import { StyleSheet } from "react-native";
import TextField from "../common/TextField";

/** The text area of a `form` from `useListForm`. It is locked during a save, which rewrites its text. */
const ListField = ({ form, ...fieldProps }) => (
  <TextField
    control={form.control}
    name="text"
    multiline
    autoFocus
    autoCorrect={false}
    editable={!form.isSaving}
    contentStyle={styles.content}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  content: { minHeight: 112, maxHeight: 200 },
});

export default ListField;
