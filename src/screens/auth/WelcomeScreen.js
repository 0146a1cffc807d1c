import AppleDeviceBanner from "../../components/auth/AppleDeviceBanner";
import AuthLayout from "../../components/auth/AuthLayout";
import ServerHost from "../../components/auth/ServerHost";
import SignOutReport from "../../components/auth/SignOutReport";
import ActionButton from "../../components/common/ActionButton";
import { useSignInNavigation } from "../../hooks/auth/useSignInRoutes";
import { useSignInState } from "../../hooks/auth/useSignInState";
import { useRuntime } from "../../hooks/useRuntime";

const WelcomeScreen = ({ navigation }) => {
  const { canChangeServer } = useRuntime().adapters;
  const serverUrl = useSignInState((state) => state.serverUrl);
  const { showScreen } = useSignInNavigation();

  return (
    <AuthLayout title="Welcome" message="New here? Open the activation link that your office emailed you.">
      <SignOutReport />
      <AppleDeviceBanner />
      {canChangeServer && serverUrl && (
        <ServerHost serverUrl={serverUrl} onChangePress={() => navigation.navigate("ServerAddress")} />
      )}
      <ActionButton label="Already joined? Sign in" onPress={() => showScreen("SignIn")} />
      <ActionButton
        label="Paste my activation link"
        variant="outlined"
        onPress={() => navigation.navigate("PasteLink")}
      />
      <ActionButton
        label="Use a pairing code"
        icon="key-outline"
        variant="text"
        onPress={() => showScreen("Pairing")}
      />
    </AuthLayout>
  );
};

export default WelcomeScreen;
