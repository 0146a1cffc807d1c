import { View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import ThemedText from "../../components/common/ThemedText";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import TargetAvatar from "../../components/members/TargetAvatar";
import RequestActions from "../../components/queue/RequestActions";
import RequestCard from "../../components/queue/RequestCard";
import RequestTimeline from "../../components/queue/RequestTimeline";
import { MAX_URGENCY } from "../../constants/signals";
import { createPersonTarget, getTargetName } from "../../domain/targets";
import { useAllowedActions, useRequestLabels } from "../../hooks/queue/useRequests";
import { useDirectory, useSessionState } from "../../hooks/useSession";

const RequestDetail = ({ request, onBack }) => {
  const labels = useRequestLabels(request);
  const actions = useAllowedActions(request);
  const targetName = getTargetName(request, useDirectory());
  const urgencyText = `Urgency ${request.urgency} of ${MAX_URGENCY}`;
  // The assignee reads this beside the Done button.
  const assigneeText = !actions.includes("done") && labels.assigneeText;

  return (
    <ScreenLayout
      title="Request"
      onBack={onBack}
      footer={actions.length > 0 && <RequestActions request={request} labels={labels} actions={actions} />}
    >
      <RequestCard
        request={request}
        labels={labels}
        summary={assigneeText ? `${urgencyText} · ${assigneeText}` : urgencyText}
      />
      <ListSection>
        <ListRow
          leading={<TargetAvatar target={createPersonTarget(request.senderId)} />}
          title={labels.senderName}
          trailing={<ThemedText color="mutedText">From</ThemedText>}
        />
        <ListRow
          leading={<TargetAvatar target={request} />}
          title={targetName}
          trailing={<ThemedText color="mutedText">To</ThemedText>}
        />
      </ListSection>
      {/* The content has no control, so a keyboard can scroll it only through this focus target. */}
      <View tabIndex={0}>
        <RequestTimeline request={request} />
      </View>
    </ScreenLayout>
  );
};

const RequestDetailScreen = ({ navigation, route }) => {
  const request = useSessionState(({ requests }) =>
    requests.find(({ clientId }) => clientId === route.params.clientId),
  );

  return request ? (
    <RequestDetail key={request.clientId} request={request} onBack={navigation.goBack} />
  ) : (
    <ScreenLayout title="Request" onBack={navigation.goBack}>
      <EmptyState icon="checkmark-done" title="No longer in the queue" message="This request has ended.">
        <ActionButton label="Back to the queue" variant="outlined" onPress={navigation.popToTop} />
      </EmptyState>
    </ScreenLayout>
  );
};

export default RequestDetailScreen;
