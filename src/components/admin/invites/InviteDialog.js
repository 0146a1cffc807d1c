import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../../domain/errorMessages";
import { useResendInvite } from "../../../hooks/admin/useInvites";
import ActionButton from "../../common/ActionButton";
import ErrorBanner from "../../common/ErrorBanner";
import DialogLayout from "../../layouts/DialogLayout";
import InviteLinkDialog from "./InviteLinkDialog";

/** Offers to resend or revoke a pending invite, and shows the new link after a resend. */
const InviteDialog = ({ invite, onRevoke, onDismiss }) => {
  const { data: resentInvite, error, isPending, mutate: resendInvite } = useResendInvite(invite);
  if (resentInvite) return <InviteLinkDialog invite={resentInvite} onDismiss={onDismiss} />;

  const revokeInvite = () => {
    onRevoke(invite);
    onDismiss();
  };

  return (
    <DialogLayout
      title="Pending invite"
      message={`${invite.email} hasn’t joined yet. If you resend or revoke the invite, their old link stops working.`}
      onDismiss={onDismiss}
      actions={
        <View style={styles.actions}>
          <ErrorBanner message={error && getErrorMessage(error)} />
          <ActionButton label="Resend invite" icon="mail" isLoading={isPending} onPress={resendInvite} />
          <ActionButton
            label="Revoke invite"
            variant="destructiveTonal"
            isDisabled={isPending}
            onPress={revokeInvite}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});

export default InviteDialog;
