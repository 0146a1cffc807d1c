import { getDistinguishingEmail } from "../../domain/duplicateNames";
import { formatRole } from "../../domain/members";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";
import OptionRow from "../common/OptionRow";
import MemberAvatar from "./MemberAvatar";
import MemberStatus from "./MemberStatus";

/**
 * The row of every list in which a person is chosen. The optional `status` comes from `getMemberStatus`;
 * with a large font it moves below the name. `rowProps` are those of `OptionRow`.
 */
const MemberOption = ({ member, status, ...rowProps }) => {
  const email = getDistinguishingEmail(member, { directory: useDirectory(), member: useCurrentMember() });
  const isStackedLayout = useIsStackedLayout();
  const role = formatRole(member);
  const details = status && isStackedLayout ? `${role} · ${status.spokenLabel ?? status.label}` : role;

  return (
    <OptionRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={email ? `${details}\n${email}` : details}
      trailing={status && !isStackedLayout && <MemberStatus {...status} />}
      {...rowProps}
    />
  );
};

export default MemberOption;
