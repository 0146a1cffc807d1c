import memoizeOne from "memoize-one";
import { assignInitials, getInitials, getMemberColor } from "../../domain/memberAvatars";
import { getTargetableMembers } from "../../domain/members";
import { useSessionState } from "../../hooks/useSession";
import Avatar from "../common/Avatar";

const getInitialsById = memoizeOne((directory) => assignInitials(getTargetableMembers(directory)));

const MemberAvatar = ({ member, diameter }) => {
  const initials = useSessionState(({ directory }) => getInitialsById(directory)[member.id]);

  if (member.roomId) {
    return <Avatar icon="desktop-outline" intent={member.active ? "info" : "neutral"} diameter={diameter} />;
  }
  if (!member.active) {
    return <Avatar initials={getInitials(member.displayName)} intent="neutral" diameter={diameter} />;
  }
  return <Avatar initials={initials} fillColor={getMemberColor(member)} diameter={diameter} />;
};

export default MemberAvatar;
