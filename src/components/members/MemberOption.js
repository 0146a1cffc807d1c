import { getDistinguishingEmail } from "../../domain/duplicateNames";
import { formatRole } from "../../domain/members";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";
import OptionRow from "../common/OptionRow";
import MemberAvatar from "./MemberAvatar";
import MemberStatus from "./MemberStatus";

const MAX_TRAILING_STATUS_LENGTH = 10;

/**
 * The row of every list in which a person is chosen. The optional `status` comes from `getMemberStatus`;
 * with a large font or a long label it moves below the name. `rowProps` are those of `OptionRow`.
 */
const MemberOption = ({ member, status, ...rowProps }) => {
  const email = getDistinguishingEmail(member, { directory: useDirectory(), member: useCurrentMember() });
  const isStatusBelowName = useIsStackedLayout() || status?.label.length > MAX_TRAILING_STATUS_LENGTH;
  const role = formatRole(member);
  const details = status && isStatusBelowName ? `${role} · ${status.spokenLabel ?? status.label}` : role;

  return (
    <OptionRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={email ? `${details}\n${email}` : details}
      subtitleColor={isStatusBelowName ? status?.labelColor : undefined}
      trailing={status && !isStatusBelowName && <MemberStatus {...status} />}
      {...rowProps}
    />
  );
};

export default MemberOption;
