import { StyleSheet } from "react-native";
import { formatRole } from "../../domain/members";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import MemberAvatar from "./MemberAvatar";

/** A room's computer has no email, and is identified by its name. */
const MemberSummary = ({ member }) => (
  <Panel>
    <ListRow
      leading={<MemberAvatar member={member} diameter={48} />}
      title={member.email ?? member.displayName}
      subtitle={formatRole(member)}
      style={styles.row}
    />
  </Panel>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});

export default MemberSummary;
