import InviteResult from "../../components/admin/invites/InviteResult";
import IssuedInvites from "../../components/admin/invites/IssuedInvites";
import RoleField from "../../components/admin/members/RoleField";
import EntryPreview from "../../components/admin/pastedLists/EntryPreview";
import ListField from "../../components/admin/pastedLists/ListField";
import FormLayout from "../../components/layouts/FormLayout";
import { useInviteForm } from "../../hooks/admin/useInviteForm";

const formatSubmitLabel = ({ isSaving, progressText, newEntryCount }) => {
  if (isSaving) return `Sending ${progressText}`;
  return newEntryCount > 1 ? `Send ${newEntryCount} invites` : "Send invite";
};

const InviteFormScreen = () => {
  const form = useInviteForm();
  if (form.isComplete) return <InviteResult invites={form.issuedInvites} onInviteMore={form.showForm} />;

  return (
    <FormLayout title="Invite by email" form={form} submitLabel={formatSubmitLabel(form)}>
      <ListField
        form={form}
        label="Email addresses"
        hint="Type one, or paste a list from an email or a spreadsheet"
        inputMode="email"
        autoCapitalize="none"
      />
      <RoleField control={form.control} />
      {form.entries.length > 1 && <EntryPreview entries={form.entries} />}
      <IssuedInvites invites={form.issuedInvites} />
    </FormLayout>
  );
};

export default InviteFormScreen;
