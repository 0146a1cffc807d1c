import { omitArchived } from "../../domain/directory";
import { getTargetableMembers } from "../../domain/members";
import {
  NEXT_AVAILABLE_TARGET,
  createGroupTarget,
  createPersonTarget,
  getTargetId,
  getTargetMembers,
  getTargetName,
} from "../../domain/targets";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSearch } from "../../hooks/useSearch";
import { useDirectory } from "../../hooks/useSession";
import SearchField from "../common/SearchField";
import OptionGrid from "./OptionGrid";
import TargetOption from "./TargetOption";

const createSections = (directory, excludedMemberId) => {
  const members = getTargetableMembers(directory).filter(({ id }) => id !== excludedMemberId);
  const providers = members.filter(({ isProvider }) => isProvider);
  const staffMembers = members.filter(({ isProvider }) => !isProvider);
  return [
    {
      title: "Providers",
      targets: [NEXT_AVAILABLE_TARGET, ...providers.map(({ id }) => createPersonTarget(id))],
    },
    { title: "Groups", targets: omitArchived(directory.groups).map(({ id }) => createGroupTarget(id)) },
    { title: "Staff", targets: staffMembers.map(({ id }) => createPersonTarget(id)) },
  ];
};

/**
 * Every target that can be chosen, below `header`. Each handler gets a `Target`: `onArrowKey` when an arrow key
 * focuses it, and the optional `onSubmit`, instead of `onSelect`, when the Enter key is pressed on it.
 */
const TargetList = ({
  header,
  selectedTarget,
  excludedMemberId,
  onSelect,
  onArrowKey = onSelect,
  onSubmit,
}) => {
  const directory = useDirectory();
  const sections = createSections(directory, excludedMemberId);
  const allTargets = sections.flatMap(({ targets }) => targets);
  const { query, setQuery, matchesQuery, hasSearchField } = useSearch(allTargets.length);
  const selectedId = selectedTarget && getTargetId(selectedTarget);

  const findTarget = (id) => allTargets.find((target) => getTargetId(target) === id);

  const createOptions = (targets) =>
    targets
      .filter((target) => matchesQuery(getTargetName(target, directory)))
      .map((target) => ({
        id: getTargetId(target),
        target,
        isDisabled: target.targetKind !== "person" && getTargetMembers(target, directory).length === 0,
      }));

  const renderOption = ({ id, target }, rowProps) => (
    <TargetOption
      target={target}
      isSelected={id === selectedId}
      onPress={() => onSelect(target)}
      {...rowProps}
    />
  );

  return (
    <OptionGrid
      sections={sections.map(({ title, targets }) => ({ title, options: createOptions(targets) }))}
      columnCount={useIsWideLayout() ? 3 : 1}
      selectedId={selectedId}
      renderOption={renderOption}
      onArrowKey={(id) => onArrowKey(findTarget(id))}
      onEnterKey={onSubmit && ((id) => onSubmit(findTarget(id)))}
      header={
        <>
          {header}
          {hasSearchField && (
            <SearchField label="Search people and groups" value={query} onChangeText={setQuery} />
          )}
        </>
      }
    />
  );
};

export default TargetList;
