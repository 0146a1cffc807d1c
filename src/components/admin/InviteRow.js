import { formatInviteExpiry, isInviteExpired } from "../../domain/invites";
import { formatRole } from "../../domain/members";
import { useServerMinute } from "../../hooks/useServerTime";
import Avatar from "../common/Avatar";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";

const InviteRow = ({ invite, onPress }) => {
  const now = useServerMinute();
  return (
    <ListRow
      leading={
        isInviteExpired(invite, now) ? (
          <Avatar icon="time-outline" intent="warning" />
        ) : (
          <Avatar icon="mail-outline" />
        )
      }
      title={invite.email}
      subtitle={`${formatRole(invite)} · ${formatInviteExpiry(invite, now)}`}
      trailing={<Icon name="ellipsis-vertical" color="mutedText" />}
      accessibilityHint="Resend or revoke the invite"
      onPress={onPress}
    />
  );
};

export default InviteRow;
