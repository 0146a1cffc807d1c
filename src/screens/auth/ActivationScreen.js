import AuthLayout from "../../components/auth/AuthLayout";
import CodeRequestButton from "../../components/auth/CodeRequestButton";
import EmailField from "../../components/auth/EmailField";
import InvalidLinkNotice from "../../components/auth/InvalidLinkNotice";
import Disclaimer from "../../components/banners/Disclaimer";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import TextField from "../../components/common/TextField";
import ThemedText from "../../components/common/ThemedText";
import { getErrorMessage } from "../../domain/errorMessages";
import { useIdentityForm } from "../../hooks/auth/useEmailCode";
import { useInviteLookup } from "../../hooks/auth/useInviteLookup";
import { useRuntime } from "../../hooks/useRuntime";

const ActivationScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const { openActivationInApp } = useRuntime().adapters.links;
  const invite = useInviteLookup(token);
  const { form, submitForm } = useIdentityForm({
    token,
    onCodeSent: (identity) => navigation.navigate("CodeEntry", { identity }),
  });
  const wasInviteInvalidated = form.formState.errors.root?.type === "invite_invalid";

  if (wasInviteInvalidated || (invite.isError && !invite.error.isRetryable)) return <InvalidLinkNotice />;

  if (invite.isPending) {
    return (
      <AuthLayout onBack={navigation.goBack}>
        <LoadingSpinner label="Checking your link…" />
      </AuthLayout>
    );
  }

  if (invite.isError) {
    return (
      <AuthLayout onBack={navigation.goBack}>
        <EmptyState
          icon="cloud-offline"
          intent="warning"
          title="Couldn’t check your link"
          message={getErrorMessage(invite.error)}
        />
        <ActionButton label="Try again" onPress={invite.refetch} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout overline="You’re invited to join" title={invite.data.officeName} onBack={navigation.goBack}>
      {openActivationInApp && (
        <>
          <ActionButton
            label="Open in the app"
            icon="open-outline"
            variant="outlined"
            onPress={() => openActivationInApp(token)}
          />
          <ThemedText color="mutedText">
            The app alerts you while your phone is locked. Or continue in this browser:
          </ThemedText>
        </>
      )}
      <TextField
        control={form.control}
        name="displayName"
        label="Name your team will see"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField control={form.control} onSubmitEditing={submitForm} />
      <Disclaimer />
      <CodeRequestButton control={form.control} onPress={submitForm} />
    </AuthLayout>
  );
};

export default ActivationScreen;
