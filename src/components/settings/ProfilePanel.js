import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatRole } from "../../domain/members";
import { useAvailability } from "../../hooks/settings/useAvailability";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import SegmentedControl from "../common/SegmentedControl";
import MemberAvatar from "../members/MemberAvatar";
import OffDutyDialog from "../members/OffDutyDialog";

const AVAILABILITY_OPTIONS = [
  { value: "available", label: "Available" },
  { value: "busy", label: "Busy" },
];

const ProfilePanel = () => {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { office } = useDirectory();
  const { availability, offDutyTitle, setAvailable, setBusy, setOffDutyUntil } = useAvailability();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <Panel>
      <ListRow
        leading={<MemberAvatar member={member} diameter={48} />}
        title={member.displayName}
        subtitle={`${formatRole(member)} · ${office.name}`}
        onPress={() => navigation.navigate("Account")}
        style={styles.identity}
      />
      <SegmentedControl
        label="Your status"
        options={AVAILABILITY_OPTIONS}
        value={availability}
        onValueChange={(value) => (value === "available" ? setAvailable() : setBusy(null))}
        style={styles.availability}
      />
      <ListRow
        icon="moon-outline"
        title={offDutyTitle}
        subtitle={availability === "offDuty" && "Choose Available to come back sooner"}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <OffDutyDialog onConfirm={setOffDutyUntil} onDismiss={() => setIsDialogVisible(false)} />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  identity: { paddingVertical: 12 },
  availability: { marginHorizontal: 16 },
});

export default ProfilePanel;
