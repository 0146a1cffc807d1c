import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import TextField from "../../components/common/TextField";
import { useLinkForm } from "../../hooks/auth/useAuthForms";

const PasteLinkScreen = ({ navigation }) => {
  const { form, submit } = useLinkForm((token) => navigation.navigate("Activation", { token }));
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
        onSubmitEditing={submit}
      />
      <ActionButton label="Continue" onPress={submit} />
    </AuthLayout>
  );
};

export default PasteLinkScreen;
