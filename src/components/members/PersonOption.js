import { useIsStackedLayout } from "../../hooks/useLayout";
import OptionRow from "../common/OptionRow";
import MemberStatus from "./MemberStatus";

/** `status` comes from `getMemberStatus`. With a large font it moves below the name. */
const PersonOption = ({ roleLabel, status, ...rowProps }) =>
  useIsStackedLayout() ? (
    <OptionRow subtitle={`${roleLabel} · ${status.spokenLabel ?? status.label}`} {...rowProps} />
  ) : (
    <OptionRow subtitle={roleLabel} trailing={<MemberStatus {...status} />} {...rowProps} />
  );

export default PersonOption;
