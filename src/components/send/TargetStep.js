import { omitArchived } from "../../domain/directory";
import { formatRole, getActiveGroupMembers, getTargetableMembers } from "../../domain/members";
import { countFreeProviders, getMemberStatus } from "../../domain/memberStatus";
import {
  NEXT_AVAILABLE_TARGET,
  createGroupTarget,
  createPersonTarget,
  getTargetMembers,
  isSameTarget,
} from "../../domain/targets";
import { useServerMinute } from "../../hooks/useServerTime";
import { useSessionState } from "../../hooks/useSession";
import { formatCount } from "../../utils/text";
import OptionRow from "../common/OptionRow";
import OptionTile from "../common/OptionTile";
import SearchableList from "../layouts/SearchableList";
import PersonOption from "../members/PersonOption";
import TargetAvatar from "../members/TargetAvatar";
import StepQuestion from "./StepQuestion";

const formatProviderStatus = (providers, state, now) => {
  if (providers.length === 0) return "Your office has no providers yet";
  if (providers.every(({ id }) => id === state.member.id)) return "You’re the only provider";
  const freeCount = countFreeProviders(state, now);
  return freeCount === 0
    ? "Nobody is free, so all providers will see it"
    : `${formatCount(freeCount, "provider is", "providers are")} free now`;
};

const TargetStep = ({ selectedTarget, onSelect }) => {
  const state = useSessionState(({ openRequests, directory, member }) => ({
    openRequests,
    directory,
    member,
  }));
  const now = useServerMinute();
  const { directory } = state;
  const providers = getTargetMembers(NEXT_AVAILABLE_TARGET, directory);

  const getOptionProps = (target, title) => ({
    title,
    leading: <TargetAvatar target={target} />,
    isSelected: selectedTarget !== null && isSameTarget(target, selectedTarget),
    onPress: () => onSelect(target),
  });

  const renderGroup = (group) => {
    const memberCount = getActiveGroupMembers(group, directory).length;
    return (
      <OptionRow
        {...getOptionProps(createGroupTarget(group.id), group.name)}
        subtitle={memberCount > 0 ? formatCount(memberCount, "person", "people") : "Nobody in this group"}
        disabled={memberCount === 0}
      />
    );
  };

  const renderMember = (member) => (
    <PersonOption
      {...getOptionProps(
        createPersonTarget(member.id),
        member.id === state.member.id ? `${member.displayName} (you)` : member.displayName,
      )}
      roleLabel={formatRole(member)}
      status={getMemberStatus(member, state, now)}
    />
  );

  return (
    <SearchableList
      searchLabel="Search people and groups"
      header={
        <>
          <StepQuestion>Who is it for?</StepQuestion>
          <OptionTile
            {...getOptionProps(NEXT_AVAILABLE_TARGET, "Next available")}
            subtitle={formatProviderStatus(providers, state, now)}
            disabled={providers.length === 0}
          />
        </>
      }
      sections={[
        {
          key: "groups",
          title: "Groups",
          data: omitArchived(directory.groups),
          renderRow: renderGroup,
          getSearchText: ({ name }) => name,
        },
        {
          key: "people",
          title: "People",
          data: getTargetableMembers(directory),
          renderRow: renderMember,
          getSearchText: ({ displayName }) => displayName,
        },
      ]}
    />
  );
};

export default TargetStep;
