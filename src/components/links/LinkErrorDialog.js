import { describeLinkError } from "../../domain/linkErrors";
import { useCurrentMember } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import DialogLayout from "../layouts/DialogLayout";

const LinkErrorDialog = ({ error, onRetry, onDismiss }) => {
  const member = useCurrentMember();
  const { title, message, canRetry } = describeLinkError(error);
  return (
    <DialogLayout
      title={title}
      // Names the signed-in `member`, because the device can be shared. It is null before the first fetch.
      message={member ? `${message}\n\n${member.displayName} is still signed in here.` : message}
      actions={canRetry && <ActionButton label="Try again" onPress={() => onRetry()} />}
      dismissLabel="Close"
      onDismiss={onDismiss}
    />
  );
};

export default LinkErrorDialog;
