import { useSessionState } from "../../hooks/useSession";
import Avatar from "../common/Avatar";
import MemberAvatar from "./MemberAvatar";

const TARGET_ICONS = { person: "person", group: "people", next: "flash" };

const TargetAvatar = ({ target, diameter }) => {
  const member = useSessionState(({ directory }) => directory.membersById[target.targetMemberId]);
  return member ? (
    <MemberAvatar member={member} diameter={diameter} />
  ) : (
    <Avatar icon={TARGET_ICONS[target.targetKind]} diameter={diameter} />
  );
};

export default TargetAvatar;
