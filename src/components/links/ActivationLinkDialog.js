import { appendPendingWarning } from "../../domain/pendingActions";
import { useInviteLookup } from "../../hooks/auth/useInviteLookup";
import { useRuntime } from "../../hooks/useRuntime";
import { useSessionState } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import DialogLayout from "../layouts/DialogLayout";
import LinkErrorDialog from "./LinkErrorDialog";

/** Offers to sign out for a valid link. `SignedOutNavigator` then shows the link's activation screen. */
const ActivationLinkDialog = ({ link, serverUrl, onDismiss }) => {
  const { client } = useRuntime();
  const invite = useInviteLookup(serverUrl, link.secret);
  const outboxEntries = useSessionState((state) => state.outboxEntries);

  const signOut = () => {
    client.signInState.update({ serverUrl });
    client.signOut();
  };

  if (invite.isPending)
    return <DialogLayout key="checking" title="Checking your link…" onDismiss={onDismiss} />;
  if (invite.isError)
    return <LinkErrorDialog error={invite.error} onRetry={invite.refetch} onDismiss={onDismiss} />;
  return (
    <DialogLayout
      title={`Join ${invite.data.officeName}?`}
      message={appendPendingWarning("To use this link, sign out on this device first.", outboxEntries)}
      actions={<ActionButton label="Sign out" variant="destructive" onPress={signOut} />}
      dismissLabel="Stay signed in"
      onDismiss={onDismiss}
    />
  );
};

export default ActivationLinkDialog;
