import AuthLayout from "../../components/auth/AuthLayout";
import ServerHost from "../../components/auth/ServerHost";
import ActionButton from "../../components/common/ActionButton";
import ErrorBanner from "../../components/common/ErrorBanner";
import { getErrorMessage } from "../../domain/errorMessages";
import { useServerSelection } from "../../hooks/auth/useServerSelection";

/** Any web page can pass a link to the app, so its server is contacted only after the member confirms it. */
const LinkServerScreen = ({ navigation, route }) => {
  const { serverUrl, nextRoute } = route.params;
  const { selectServer, isChecking, error } = useServerSelection(nextRoute);
  return (
    <AuthLayout
      title="Is this your office’s address?"
      message="Your link leads here. Continue only if it came from your office."
      onBack={navigation.goBack}
    >
      <ServerHost serverUrl={serverUrl} />
      <ErrorBanner message={error && getErrorMessage(error)} />
      <ActionButton label="Continue" isLoading={isChecking} onPress={() => selectServer(serverUrl)} />
    </AuthLayout>
  );
};

export default LinkServerScreen;
