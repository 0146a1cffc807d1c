import TextField from "../common/TextField";

const EmailField = (fieldProps) => (
  <TextField
    name="email"
    label="Work email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="send"
    {...fieldProps}
  />
);

export default EmailField;
