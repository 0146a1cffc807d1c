import { StyleSheet } from "react-native";
import DialogLayout from "../../layouts/DialogLayout";
import InviteLink from "./InviteLink";

const InviteLinkDialog = ({ invite, onDismiss }) => (
  <DialogLayout title="Activation link" dismissLabel="Close" onDismiss={onDismiss}>
    <InviteLink invite={invite} style={styles.link} />
  </DialogLayout>
);

const styles = StyleSheet.create({
  link: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16 },
});

export default InviteLinkDialog;
