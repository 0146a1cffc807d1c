import { useState } from "react";
import { Controller } from "react-hook-form";
import MemberActions from "../../components/admin/members/MemberActions";
import RoleField, { ROLE_DESCRIPTIONS } from "../../components/admin/members/RoleField";
import PairingCodeDialog from "../../components/admin/pairing/PairingCodeDialog";
import Banner from "../../components/common/Banner";
import Panel from "../../components/common/Panel";
import SwitchRow from "../../components/common/SwitchRow";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import MemberSummary from "../../components/members/MemberSummary";
import { useLastKnownItem } from "../../hooks/admin/useLastKnownItem";
import { useMemberActions } from "../../hooks/admin/useMemberActions";
import { useMemberForm } from "../../hooks/admin/useMemberForm";
import { useDirectory } from "../../hooks/useSession";

const renderProviderSwitch = ({ field: { value, onChange } }) => (
  <Panel>
    <SwitchRow
      title="Also a provider"
      subtitle={ROLE_DESCRIPTIONS.provider}
      value={value}
      onValueChange={onChange}
    />
  </Panel>
);

const MemberFormScreen = ({ route }) => {
  const member = useLastKnownItem(useDirectory().membersById[route.params.memberId]);
  const form = useMemberForm(member);
  const [isPairingVisible, setIsPairingVisible] = useState(false);
  const actions = useMemberActions(member, {
    onDeactivated: form.closeScreen,
    // A room's computer has no email address, so it needs a code to sign in again.
    onReactivated: () => setIsPairingVisible(member.roomId !== null),
  });

  return (
    <FormLayout
      title={member.roomId ? "Room computer" : "Edit member"}
      form={{ ...form, isSaving: form.isSaving || actions.isRunning }}
      submitLabel="Save"
    >
      {!member.active && (
        <Banner
          isInline
          intent="neutral"
          icon="person-remove"
          message="Deactivated, and can’t sign in."
          actionLabel="Reactivate"
          onActionPress={actions.reactivateMember}
        />
      )}
      <MemberSummary member={member} />
      <TextField control={form.control} name="displayName" label="Name" autoCapitalize="words" />
      {form.canChangeEmail && (
        <TextField
          control={form.control}
          name="email"
          label="Email"
          hint="Sign-in codes go here. If you change it, we tell the old address."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!member.roomId && <RoleField control={form.control} />}
      {form.draft.role === "admin" && (
        <Controller control={form.control} name="isProvider" render={renderProviderSwitch} />
      )}
      {member.active && <MemberActions member={member} actions={actions} />}
      {isPairingVisible && (
        <PairingCodeDialog
          name={member.displayName}
          roomId={member.roomId}
          onDismiss={() => setIsPairingVisible(false)}
        />
      )}
    </FormLayout>
  );
};

export default MemberFormScreen;
