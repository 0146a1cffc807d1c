import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getDistinguishingEmail } from "../../../domain/duplicateNames";
import { formatRole } from "../../../domain/members";
import { UNREACHABLE_LABELS, getUnreachableReason } from "../../../domain/reachability";
import { useServerTime } from "../../../hooks/useServerTime";
import { useCurrentMember, useDirectory } from "../../../hooks/useSession";
import ListRow from "../../common/ListRow";
import MemberAvatar from "../../members/MemberAvatar";

const formatDetails = (member, now) => {
  const role = formatRole(member);
  const unreachableReason = member.active ? getUnreachableReason(member, now) : null;
  return unreachableReason ? `${role} · ${UNREACHABLE_LABELS[unreachableReason]}` : role;
};

const MemberRow = ({ member }) => {
  const navigation = useNavigation();
  const currentMember = useCurrentMember();
  const email = getDistinguishingEmail(member, { directory: useDirectory(), member: currentMember });
  const details = useServerTime((now) => formatDetails(member, now));
  const isSelf = currentMember.id === member.id;
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={email ? `${details}\n${email}` : details}
      onPress={() => navigation.navigate("MemberForm", { memberId: member.id })}
    />
  );
};

export default memo(MemberRow);
