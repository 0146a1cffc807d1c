import { appendPendingWarning } from "../../domain/pendingActions";
import { usePairing } from "../../hooks/auth/usePairing";
import { useSessionState } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import DialogLayout from "../layouts/DialogLayout";
import LinkErrorDialog from "./LinkErrorDialog";

const PairingLinkDialog = ({ link, serverUrl, onDismiss }) => {
  const pairing = usePairing(serverUrl, { onPaired: onDismiss });
  const message = useSessionState(({ member, outboxEntries }) =>
    appendPendingWarning(`${member?.displayName ?? "You"} will be signed out here.`, outboxEntries),
  );
  const pairDevice = () => pairing.mutate(link.secret);

  if (pairing.isError)
    return <LinkErrorDialog error={pairing.error} onRetry={pairDevice} onDismiss={onDismiss} />;
  return (
    <DialogLayout
      title="Use this pairing link?"
      message={message}
      actions={<ActionButton label="Pair this device" isLoading={pairing.isPending} onPress={pairDevice} />}
      dismissLabel="Stay signed in"
      onDismiss={onDismiss}
    />
  );
};

export default PairingLinkDialog;
