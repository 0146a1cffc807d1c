import PairingCodeRow from "../../components/admin/pairing/PairingCodeRow";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import MemberSummary from "../../components/members/MemberSummary";
import PlanDetails from "../../components/settings/PlanDetails";
import { useAccountForm } from "../../hooks/settings/useAccountForm";
import { useSignOutOtherDevices } from "../../hooks/settings/useSignOutOtherDevices";
import { useCurrentMember } from "../../hooks/useSession";

const AccountScreen = () => {
  const member = useCurrentMember();
  const form = useAccountForm();
  const signOutOtherDevices = useSignOutOtherDevices();

  return (
    <FormLayout title="Account" form={form} submitLabel={form.hasChanges ? "Save" : null}>
      <MemberSummary member={member} />
      {!member.roomId && (
        <TextField
          control={form.control}
          name="displayName"
          label="Name your team will see"
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={form.submitForm}
        />
      )}
      <PlanDetails />
      <ListSection>
        {member.role === "admin" && (
          <PairingCodeRow
            name={member.displayName}
            memberId={member.id}
            subtitle="Signs you in on another device without email"
          />
        )}
        <ListRow
          icon="phone-portrait-outline"
          title="Sign out my other devices"
          subtitle="If you lost a phone, or left a computer signed in"
          isDestructive
          trailing={null}
          onPress={signOutOtherDevices}
        />
      </ListSection>
    </FormLayout>
  );
};

export default AccountScreen;
