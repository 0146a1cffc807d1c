import { omitArchived } from "../../../domain/directory";
import { getTargetableMembers } from "../../../domain/members";
import {
  NEXT_AVAILABLE_TARGET,
  createGroupTarget,
  createPersonTarget,
  getTargetName,
} from "../../../domain/targets";
import { useDirectory } from "../../../hooks/useSession";
import SearchableList from "../../layouts/SearchableList";

const GENERAL_OPTIONS = [
  { id: "none", target: null },
  { id: "next", target: NEXT_AVAILABLE_TARGET },
];

/** Every possible default target of a signal. `renderOption` gets `{ target }`. */
const TargetOptions = ({ renderOption }) => {
  const directory = useDirectory();
  const groupOptions = omitArchived(directory.groups).map(({ id }) => ({
    id,
    target: createGroupTarget(id),
  }));
  const personOptions = getTargetableMembers(directory).map(({ id }) => ({
    id,
    target: createPersonTarget(id),
  }));
  const sectionFields = {
    renderRow: renderOption,
    getSearchText: ({ target }) => (target ? getTargetName(target, directory) : ""),
  };

  return (
    <SearchableList
      searchLabel="Search people and groups"
      sections={[
        { ...sectionFields, key: "general", data: GENERAL_OPTIONS },
        { ...sectionFields, key: "groups", title: "Groups", data: groupOptions },
        { ...sectionFields, key: "people", title: "People", data: personOptions },
      ]}
    />
  );
};

export default TargetOptions;
