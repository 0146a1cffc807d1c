import AndroidAppOffer from "../../components/auth/AndroidAppOffer";
import AppleDeviceBanner from "../../components/auth/AppleDeviceBanner";
import AuthLayout from "../../components/auth/AuthLayout";
import CodeRequestButton from "../../components/auth/CodeRequestButton";
import EmailField from "../../components/auth/EmailField";
import LinkError from "../../components/auth/LinkError";
import Disclaimer from "../../components/banners/Disclaimer";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import TextField from "../../components/common/TextField";
import { useIdentityForm } from "../../hooks/auth/useEmailCode";
import { useInviteLookup } from "../../hooks/auth/useInviteLookup";
import { useSignInState } from "../../hooks/auth/useSignInState";

const ActivationScreen = ({ navigation, route }) => {
  const { link } = route.params;
  const serverUrl = useSignInState((state) => state.serverUrl);
  const invite = useInviteLookup(serverUrl, link.secret);
  const { form, submitForm } = useIdentityForm(link.secret);
  const formErrorCode = form.formState.errors.root?.type;

  if (formErrorCode === "invite_invalid") return <LinkError error={{ code: formErrorCode }} />;
  if (invite.isError) return <LinkError error={invite.error} onRetry={invite.refetch} />;
  if (invite.isPending) {
    return (
      <AuthLayout onBack={navigation.goBack}>
        <LoadingSpinner label="Checking your link…" />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout overline="You’re invited to join" title={invite.data.officeName} onBack={navigation.goBack}>
      <AndroidAppOffer link={link} />
      <AppleDeviceBanner />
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
