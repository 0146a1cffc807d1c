import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { omitArchived } from "../../domain/directory";
import { getTargetableMembers } from "../../domain/members";
import { getPlanUsage } from "../../domain/plan";
import { useInvites } from "../../hooks/admin/useInvites";
import { useTestAlert } from "../../hooks/alerts/useTestAlert";
import { useProviderAnswer } from "../../hooks/settings/useProviderAnswer";
import { useSetupProgress } from "../../hooks/settings/useSetupProgress";
import { useDirectory, useSession } from "../../hooks/useSession";
import IconButton from "../common/IconButton";
import Panel from "../common/Panel";
import SegmentedControl from "../common/SegmentedControl";
import ThemedText from "../common/ThemedText";
import SetupStep from "./SetupStep";

const PROVIDER_QUESTION = "Do you see patients?";

const ANSWER_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

const formatProgress = (stepResults) => {
  const doneCount = stepResults.filter(Boolean).length;
  return doneCount === stepResults.length
    ? "All done. Your office is ready"
    : `${doneCount} of ${stepResults.length} done`;
};

const SetupChecklist = () => {
  const navigation = useNavigation();
  const directory = useDirectory();
  const { invites } = useInvites();
  const { hasTestedAlert, updateProgress } = useSetupProgress();
  const { answer, saveAnswer } = useProviderAnswer();
  const { sendTestAlert } = useTestAlert(useSession().device.id, {
    onConfirmed: () => updateProgress({ hasTestedAlert: true }),
  });
  const hasAnswer = answer !== null;
  const hasRooms = omitArchived(directory.rooms).length > 0;
  const hasTeam = invites.length > 0 || getTargetableMembers(directory).length > 1;

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <ThemedText role="heading" aria-level={2} variant="heading">
            Set up your office
          </ThemedText>
          <ThemedText color="mutedText" isLive>
            {formatProgress([hasAnswer, hasRooms, hasTeam, hasTestedAlert])}
          </ThemedText>
        </View>
        <IconButton
          icon="close"
          label="Hide the checklist"
          onPress={() => updateProgress({ isVisible: false })}
        />
      </View>
      <SetupStep
        isDone={hasAnswer}
        title={PROVIDER_QUESTION}
        subtitle="If so, you get Next available signals"
      />
      <SegmentedControl
        label={PROVIDER_QUESTION}
        options={ANSWER_OPTIONS}
        value={answer}
        onValueChange={saveAnswer}
        style={styles.answers}
      />
      <SetupStep
        isDone={hasRooms}
        title="Add your rooms"
        subtitle="Type or paste the whole list"
        onPress={() => navigation.navigate("RoomListForm")}
      />
      <SetupStep
        isDone={hasTeam}
        title="Invite your team"
        subtitle="Each person gets a link by email"
        onPress={() => navigation.navigate("InviteForm")}
      />
      <SetupStep
        isDone={hasTestedAlert}
        title="Send a test alert"
        subtitle="Check that this device alerts you"
        onPress={sendTestAlert}
      />
      <SetupStep
        isDone={getPlanUsage(directory).signalCount > 0}
        title="Add ready-made signals"
        subtitle="Optional, for your kind of clinic"
        onPress={() => navigation.navigate("ReadyMadeSignals")}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: 8 },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingRight: 4, paddingBottom: 4 },
  titles: { flex: 1 },
  answers: { marginLeft: 52, marginRight: 16, marginBottom: 8 },
});

export default SetupChecklist;
