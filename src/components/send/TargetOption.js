import { getMemberStatus } from "../../domain/memberStatus";
import { describeGroup, describeNextAvailable } from "../../domain/sendLabels";
import { getTargetName } from "../../domain/targets";
import { useServerMinute } from "../../hooks/useServerTime";
import { useSessionState } from "../../hooks/useSession";
import OptionRow from "../common/OptionRow";
import MemberOption from "../members/MemberOption";
import TargetAvatar from "../members/TargetAvatar";

/** A target's row, with the status of the people in it. `rowProps` are those of `OptionRow`. */
const TargetOption = ({ target, ...rowProps }) => {
  const state = useSessionState(({ confirmedRequests, directory, member }) => ({
    confirmedRequests,
    directory,
    member,
  }));
  const now = useServerMinute();
  const name = getTargetName(target, state.directory);

  if (target.targetKind === "person") {
    const person = state.directory.membersById[target.targetMemberId];
    return (
      <MemberOption
        member={person}
        title={person.id === state.member.id ? `${name} (you)` : name}
        status={getMemberStatus(person, state, now)}
        {...rowProps}
      />
    );
  }
  return (
    <OptionRow
      leading={<TargetAvatar target={target} />}
      title={name}
      subtitle={
        target.targetKind === "group" ? describeGroup(target, state, now) : describeNextAvailable(state, now)
      }
      {...rowProps}
    />
  );
};

export default TargetOption;
