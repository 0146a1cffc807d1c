import { useState } from "react";
import { canAccessAccount } from "../../../domain/memberAdministration";
import { formatOffDutyTitle, isOffDuty } from "../../../domain/members";
import { useServerTime } from "../../../hooks/useServerTime";
import { useDirectory, useSession } from "../../../hooks/useSession";
import ListRow from "../../common/ListRow";
import ListSection from "../../common/ListSection";
import OffDutyDialog from "../../members/OffDutyDialog";
import PairingCodeRow from "../pairing/PairingCodeRow";

/** Pairing, time off duty and deactivation for an active member. `actions` comes from `useMemberActions`. */
const MemberActions = ({ member, actions }) => {
  const { timeZone } = useDirectory().office;
  const adminId = useSession().memberId;
  const isMemberOffDuty = useServerTime((now) => isOffDuty(member, now));
  const offDutyTitle = useServerTime((now) => formatOffDutyTitle(member, timeZone, now));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListSection>
        {canAccessAccount(adminId, member) && (
          <PairingCodeRow
            name={member.displayName}
            memberId={member.id}
            subtitle="Signs a device in without email"
          />
        )}
        {!member.roomId && (
          <ListRow icon="moon-outline" title={offDutyTitle} onPress={() => setIsDialogVisible(true)} />
        )}
        {isMemberOffDuty && (
          <ListRow
            icon="sunny-outline"
            title="Put back on duty"
            trailing={null}
            onPress={actions.endOffDuty}
          />
        )}
        <ListRow
          icon="person-remove-outline"
          title={member.roomId ? "Deactivate computer" : "Deactivate member"}
          isDestructive
          trailing={null}
          onPress={actions.deactivateMember}
        />
      </ListSection>
      {isDialogVisible && (
        <OffDutyDialog onConfirm={actions.startOffDuty} onDismiss={() => setIsDialogVisible(false)} />
      )}
    </>
  );
};

export default MemberActions;
