import { formatInviteStatus, isInviteExpired } from "../../../domain/invites";
import { formatRole } from "../../../domain/members";
import { useServerMinute } from "../../../hooks/useServerTime";
import Avatar from "../../common/Avatar";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";

const getAvatarProps = (invite, now) => {
  if (isInviteExpired(invite, now)) return { icon: "time-outline", intent: "warning" };
  return invite.emailSent ? { icon: "mail-outline" } : { icon: "warning-outline", intent: "warning" };
};

const InviteRow = ({ invite, onPress }) => {
  const now = useServerMinute();
  return (
    <ListRow
      leading={<Avatar {...getAvatarProps(invite, now)} />}
      title={invite.email}
      subtitle={`${formatRole(invite)} · ${formatInviteStatus(invite, now)}`}
      trailing={<Icon name="ellipsis-vertical" color="mutedText" />}
      accessibilityHint="Resend or revoke the invite"
      onPress={onPress}
    />
  );
};

export default InviteRow;
