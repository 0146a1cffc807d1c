import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../../domain/errorMessages";
import { usePairingCode } from "../../../hooks/admin/usePairingCode";
import { useServerTime } from "../../../hooks/useServerTime";
import { useDirectory } from "../../../hooks/useSession";
import ActionButton from "../../common/ActionButton";
import EmptyState from "../../common/EmptyState";
import LoadingSpinner from "../../common/LoadingSpinner";
import DialogLayout from "../../layouts/DialogLayout";
import PairingCode from "./PairingCode";

const PairingProgress = ({ name, memberId, roomId }) => {
  const { data: pairingCode, error, isFetching, refetch } = usePairingCode({ memberId, roomId });
  const isExpired = useServerTime((now) => Boolean(pairingCode) && Date.parse(pairingCode.expiresAt) <= now);
  // A room has no member until its first code is issued.
  const member = useDirectory().members.find((other) =>
    roomId ? other.roomId === roomId : other.id === memberId,
  );
  const [wasSignedIn] = useState(Boolean(member?.isSignedIn));

  if (member?.isSignedIn && !wasSignedIn) {
    return (
      <EmptyState
        icon="checkmark"
        intent="success"
        title="Signed in"
        message={`${name} is ready to use Roomcue.`}
      />
    );
  }
  if (isFetching) return <LoadingSpinner label="Getting a code…" />;
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline"
        intent="warning"
        title="Couldn’t get a code"
        message={getErrorMessage(error)}
      >
        <ActionButton label="Try again" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (isExpired) {
    return (
      <EmptyState
        icon="time"
        intent="warning"
        title="This code has expired"
        message="A code lasts 10 minutes."
      >
        <ActionButton label="Show a new code" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return <PairingCode {...pairingCode} />;
};

/** Issues and shows a code for the computer of `roomId`, or else for `memberId`. `name` names either. */
const PairingCodeDialog = ({ name, memberId, roomId, onDismiss }) => (
  <DialogLayout title={`Pair a device for ${name}`} dismissLabel="Close" onDismiss={onDismiss}>
    <View style={styles.content}>
      <PairingProgress name={name} memberId={memberId} roomId={roomId} />
    </View>
  </DialogLayout>
);

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 16 },
});

export default PairingCodeDialog;
