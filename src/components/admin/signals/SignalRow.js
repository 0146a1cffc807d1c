import { getDefaultTarget, getTargetMembers, getTargetName } from "../../../domain/targets";
import { useDirectory } from "../../../hooks/useSession";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import ThemedText from "../../common/ThemedText";
import SignalAvatar from "../../signals/SignalAvatar";

/** Returns why nobody can receive a signal that is sent to `target`, or null if somebody can. */
const getTargetProblem = (target, directory) => {
  if (getTargetMembers(target, directory).length > 0) return null;
  const name = getTargetName(target, directory);
  if (target.targetKind === "next") return "Your office has no provider";
  if (target.targetKind === "person") return `${name} is deactivated`;
  return directory.groupsById[target.targetGroupId]?.archived
    ? `${name} is archived`
    : `${name} has no active members`;
};

const SignalRow = ({ signal, onPress }) => {
  const directory = useDirectory();
  const target = getDefaultTarget(signal);
  const targetProblem = target && getTargetProblem(target, directory);
  const routingDetails = [
    signal.alertDelayMinutes > 0 && `${signal.alertDelayMinutes} min timer`,
    target && !targetProblem && getTargetName(target, directory),
  ].filter(Boolean);

  const subtitle = (
    <>
      Urgency {signal.urgency} · Late&nbsp;after&nbsp;{signal.lateAfterMinutes}&nbsp;min
      {routingDetails.length > 0 && `\n${routingDetails.join(" · ")}`}
      {targetProblem && (
        <ThemedText variant="label" color="warning">
          {"\n"}
          <Icon name="warning" size={14} color="warning" /> {targetProblem}
        </ThemedText>
      )}
    </>
  );

  return (
    <ListRow
      leading={<SignalAvatar signal={signal} />}
      title={signal.label}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
};

export default SignalRow;
