import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import TextField from "../../components/common/TextField";
import { useLinkForm } from "../../hooks/auth/useLinkForm";

const PasteLinkScreen = ({ navigation }) => {
  const { form, submitForm } = useLinkForm();
  return (
    <AuthLayout
      title="Paste your link"
      message="It’s in the invitation email from your office."
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="link"
        label="Activation link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <ActionButton label="Continue" onPress={submitForm} />
    </AuthLayout>
  );
};

export default PasteLinkScreen;
