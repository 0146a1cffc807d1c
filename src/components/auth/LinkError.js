import { useNavigation } from "@react-navigation/native";
import { describeLinkError } from "../../domain/linkErrors";
import { useSignInNavigation } from "../../hooks/auth/useSignInRoutes";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import AuthLayout from "./AuthLayout";

/** Fills the screen when a link is invalid or cannot be checked. */
const LinkError = ({ error, onRetry }) => {
  const navigation = useNavigation();
  const { showScreen } = useSignInNavigation();
  const { title, message, canRetry } = describeLinkError(error);
  return (
    <AuthLayout onBack={navigation.popToTop}>
      <EmptyState
        icon={canRetry ? "cloud-offline" : "link"}
        intent="warning"
        title={title}
        message={message}
      />
      {canRetry ? (
        <ActionButton label="Try again" onPress={() => onRetry()} />
      ) : (
        <ActionButton
          label="Already joined? Sign in"
          variant="outlined"
          onPress={() => showScreen("SignIn")}
        />
      )}
    </AuthLayout>
  );
};

export default LinkError;
