import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import { getErrorMessage } from "../../domain/errorMessages";
import { useClientState } from "../../hooks/useRuntime";

const WelcomeScreen = ({ navigation }) => {
  const signOutReason = useClientState((state) => state.signOutReason);
  return (
    <AuthLayout title="Welcome" message="New here? Open the activation link that your office emailed you.">
      {signOutReason && <Banner isInline icon="log-out" message={getErrorMessage({ code: signOutReason })} />}
      <ActionButton label="Already joined? Sign in" onPress={() => navigation.navigate("SignIn")} />
      <ActionButton
        label="Paste my activation link"
        variant="outlined"
        onPress={() => navigation.navigate("PasteLink")}
      />
    </AuthLayout>
  );
};

export default WelcomeScreen;
