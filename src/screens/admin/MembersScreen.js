import { useState } from "react";
import InviteDialog from "../../components/admin/invites/InviteDialog";
import InviteRow from "../../components/admin/invites/InviteRow";
import MemberRow from "../../components/admin/members/MemberRow";
import ActionButton from "../../components/common/ActionButton";
import ErrorBanner from "../../components/common/ErrorBanner";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import SearchableList from "../../components/layouts/SearchableList";
import { formatRole } from "../../domain/members";
import { useInvites, useRevokeInvite } from "../../hooks/admin/useInvites";
import { useDirectory } from "../../hooks/useSession";

/** `person` is a member or an invite. */
const getSearchText = (person) => [person.displayName, person.email, formatRole(person)].join(" ");

const renderMember = (member) => <MemberRow member={member} />;

const createSection = (title, data, renderRow) => ({ key: title, title, data, renderRow, getSearchText });

const MembersScreen = ({ navigation }) => {
  const { members } = useDirectory();
  const { invites, isError, refetch } = useInvites();
  const revokeInvite = useRevokeInvite();
  const [selectedInvite, setSelectedInvite] = useState(null);
  const activeMembers = members.filter(({ active }) => active);
  const deactivatedMembers = members.filter(({ active }) => !active);

  const renderInvite = (invite) => <InviteRow invite={invite} onPress={() => setSelectedInvite(invite)} />;

  return (
    <ScreenLayout
      title="Members"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <ActionButton
          label="Invite by email"
          icon="person-add"
          onPress={() => navigation.navigate("InviteForm")}
        />
      }
    >
      <SearchableList
        searchLabel="Search members"
        minItemCount={0}
        header={
          isError && (
            <ErrorBanner
              message="Couldn’t load the pending invites"
              actionLabel="Try again"
              onActionPress={refetch}
            />
          )
        }
        sections={[
          createSection("Invited", invites, renderInvite),
          createSection("Active", activeMembers, renderMember),
          createSection("Deactivated", deactivatedMembers, renderMember),
        ]}
      />
      {selectedInvite && (
        <InviteDialog
          invite={selectedInvite}
          onRevoke={revokeInvite}
          onDismiss={() => setSelectedInvite(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default MembersScreen;
