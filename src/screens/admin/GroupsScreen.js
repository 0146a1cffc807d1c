import { createCatalogSections } from "../../components/admin/catalogSections";
import ActionButton from "../../components/common/ActionButton";
import Avatar from "../../components/common/Avatar";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import SearchableList from "../../components/layouts/SearchableList";
import { getActiveGroupMembers } from "../../domain/members";
import { useDirectory } from "../../hooks/useSession";
import { formatCount } from "../../utils/text";

const GroupsScreen = ({ navigation }) => {
  const directory = useDirectory();

  const renderRow = (group) => (
    <ListRow
      leading={<Avatar icon="people" intent={group.archived ? "neutral" : "info"} />}
      title={group.name}
      subtitle={formatCount(getActiveGroupMembers(group, directory).length, "person", "people")}
      onPress={() => navigation.navigate("GroupForm", { groupId: group.id })}
    />
  );

  return (
    <ScreenLayout
      title="Groups"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<ActionButton label="Add" icon="add" onPress={() => navigation.navigate("GroupForm")} />}
    >
      <SearchableList
        searchLabel="Search groups"
        sections={createCatalogSections(directory.groups, { renderRow, getSearchText: ({ name }) => name })}
        emptyState={
          <EmptyState
            icon="people"
            title="No groups yet"
            message="A signal to a group, such as Hygienists, alerts everyone in it. The first to answer takes it."
          />
        }
      />
    </ScreenLayout>
  );
};

export default GroupsScreen;
