import Avatar from "../common/Avatar";

const MemberAvatar = ({ member, diameter }) => (
  <Avatar
    name={member.displayName}
    icon={member.roomId && "desktop-outline"}
    intent={member.active ? "info" : "neutral"}
    diameter={diameter}
  />
);

export default MemberAvatar;
