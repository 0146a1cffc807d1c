import { useState } from "react";
import { formatOffDutyTitle, isOffDuty } from "../../domain/members";
import { useServerTime } from "../../hooks/useServerTime";
import { useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import OffDutyDialog from "../members/OffDutyDialog";

/** Time off duty and deactivation for an active member. `actions` comes from `useMemberActions`. */
const MemberActions = ({ member, actions }) => {
  const { timeZone } = useDirectory().office;
  const isMemberOffDuty = useServerTime((now) => isOffDuty(member, now));
  const offDutyTitle = useServerTime((now) => formatOffDutyTitle(member, timeZone, now));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListSection>
        {!member.roomId && (
          <ListRow icon="moon-outline" title={offDutyTitle} onPress={() => setIsDialogOpen(true)} />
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
      {isDialogOpen && (
        <OffDutyDialog onConfirm={actions.startOffDuty} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};

export default MemberActions;
