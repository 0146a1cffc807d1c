import { formatServerHost } from "../../domain/serverAddress";
import { useServerCheck } from "../../hooks/auth/useServerCheck";
import { useLinkServer } from "../../hooks/auth/useSignInState";
import ActionButton from "../common/ActionButton";
import DialogLayout from "../layouts/DialogLayout";
import ActivationLinkDialog from "./ActivationLinkDialog";
import LinkErrorDialog from "./LinkErrorDialog";
import PairingLinkDialog from "./PairingLinkDialog";

/** Handles a `SignInLink` that arrives while someone is signed in on this device. */
const IncomingLinkDialog = ({ link, onDismiss }) => {
  const getLinkServer = useLinkServer();
  const { serverUrl, isNewServer } = getLinkServer(link);
  const check = useServerCheck();
  const checkServer = () => check.mutate(serverUrl);

  if (link.kind === "damaged")
    return <LinkErrorDialog error={{ code: "link_damaged" }} onDismiss={onDismiss} />;
  if (check.isError)
    return <LinkErrorDialog error={check.error} onRetry={checkServer} onDismiss={onDismiss} />;
  if (isNewServer && !check.isSuccess) {
    return (
      <DialogLayout
        title="Is this your office’s address?"
        message={`This link leads to ${formatServerHost(serverUrl)}, which isn’t where you’re signed in. Continue only if you recognize it.`}
        actions={<ActionButton label="Continue" isLoading={check.isPending} onPress={checkServer} />}
        onDismiss={onDismiss}
      />
    );
  }
  const LinkDialog = link.kind === "pairing" ? PairingLinkDialog : ActivationLinkDialog;
  return <LinkDialog link={link} serverUrl={serverUrl} onDismiss={onDismiss} />;
};

export default IncomingLinkDialog;
