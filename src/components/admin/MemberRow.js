import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { formatRole, isOffDuty } from "../../domain/members";
import { useServerTime } from "../../hooks/useServerTime";
import { useSession } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import MemberAvatar from "../members/MemberAvatar";

const formatSubtitle = (member, now) => {
  const role = formatRole(member);
  if (!member.active) return role;
  if (isOffDuty(member, now)) return `${role} · Off duty`;
  return member.isSignedIn ? role : `${role} · Signed out`;
};

const MemberRow = ({ member }) => {
  const navigation = useNavigation();
  const isSelf = useSession().memberId === member.id;
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={useServerTime((now) => formatSubtitle(member, now))}
      onPress={() => navigation.navigate("MemberForm", { memberId: member.id })}
    />
  );
};

export default memo(MemberRow);
