import AuthLayout from "../../components/auth/AuthLayout";
import CodeRequestButton from "../../components/auth/CodeRequestButton";
import EmailField from "../../components/auth/EmailField";
import { useIdentityForm } from "../../hooks/auth/useEmailCode";

const SignInScreen = ({ navigation }) => {
  const { form, submitForm } = useIdentityForm();
  return (
    <AuthLayout
      title="Sign in"
      message="We’ll email you a code. There’s no password."
      onBack={navigation.goBack}
    >
      <EmailField control={form.control} onSubmitEditing={submitForm} />
      <CodeRequestButton control={form.control} onPress={submitForm} />
    </AuthLayout>
  );
};

export default SignInScreen;
