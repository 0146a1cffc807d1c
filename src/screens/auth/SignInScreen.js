import AuthLayout from "../../components/auth/AuthLayout";
import CodeRequestButton from "../../components/auth/CodeRequestButton";
import EmailField from "../../components/auth/EmailField";
import { useIdentityForm } from "../../hooks/auth/useAuthForms";

const SignInScreen = ({ navigation }) => {
  const { form, submit } = useIdentityForm({
    onCodeSent: (identity) => navigation.navigate("CodeEntry", { identity }),
  });
  return (
    <AuthLayout
      title="Sign in"
      message="We’ll email you a code. There’s no password."
      onBack={navigation.goBack}
    >
      <EmailField control={form.control} onSubmitEditing={submit} />
      <CodeRequestButton control={form.control} onPress={submit} />
    </AuthLayout>
  );
};

export default SignInScreen;
