import ItemActions from "../../components/admin/ItemActions";
import ItemBanner from "../../components/admin/ItemBanner";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import SearchableList from "../../components/layouts/SearchableList";
import MemberOption from "../../components/members/MemberOption";
import { formatRole, getTargetableMembers } from "../../domain/members";
import { useGroupForm } from "../../hooks/admin/useGroupForm";
import { useDirectory } from "../../hooks/useSession";

const getSearchText = (member) => `${member.displayName} ${formatRole(member)}`;

const GroupFormScreen = ({ route }) => {
  const groupId = route.params?.groupId;
  const form = useGroupForm(groupId);
  const members = getTargetableMembers(useDirectory());
  const selectedCount = members.filter(({ id }) => form.selectedIds.has(id)).length;

  const renderRow = (member) => (
    <MemberOption
      role="checkbox"
      member={member}
      isSelected={form.selectedIds.has(member.id)}
      onPress={() => form.toggleMember(member.id)}
    />
  );

  return (
    <FormLayout
      title={groupId ? "Edit group" : "New group"}
      form={form}
      submitLabel="Save"
      isScrollable={false}
    >
      <SearchableList
        searchLabel="Search members"
        header={
          <>
            <ItemBanner form={form} typeLabel="group" />
            <TextField
              control={form.control}
              name="name"
              label="Group name"
              hint="Such as Doctors or Front desk"
              autoCapitalize="words"
              autoFocus={!groupId}
            />
          </>
        }
        sections={[
          {
            key: "members",
            title: `Members · ${selectedCount} selected`,
            data: members,
            renderRow,
            getSearchText,
          },
        ]}
        footer={<ItemActions form={form} typeLabel="group" />}
      />
    </FormLayout>
  );
};

export default GroupFormScreen;
