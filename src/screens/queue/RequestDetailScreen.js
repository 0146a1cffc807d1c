import { useState } from "react";
import { View } from "react-native";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import PressGuard from "../../components/common/PressGuard";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import TargetAvatar from "../../components/members/TargetAvatar";
import EndedRequestLayout from "../../components/queue/EndedRequestLayout";
import RequestActions from "../../components/queue/RequestActions";
import RequestButtons from "../../components/queue/RequestButtons";
import RequestCard from "../../components/queue/RequestCard";
import RequestTimeline from "../../components/queue/RequestTimeline";
import { createPersonTarget } from "../../domain/targets";
import { useAllowedActions, useRequest, useRequestLabels } from "../../hooks/queue/useRequests";

const FOOTER_ACTIONS = ["done", "claim"];
const LISTED_ACTIONS = ["reassign", "release", "cancel"];

const RequestDetail = ({ request, onBack }) => {
  const { senderName, targetText } = useRequestLabels(request);
  const actions = useAllowedActions(request);
  const footerActions = actions.filter((action) => FOOTER_ACTIONS.includes(action));
  const listedActions = actions.filter((action) => LISTED_ACTIONS.includes(action));
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <ScreenLayout
      title="Request"
      onBack={onBack}
      footer={footerActions.length > 0 && <RequestButtons request={request} actions={footerActions} />}
    >
      <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
        <RequestCard request={request} view="detail" />
      </View>
      <ListSection>
        <ListRow
          leading={<TargetAvatar target={createPersonTarget(request.senderId)} diameter={32} />}
          title={`From ${senderName}`}
        />
        <ListRow leading={<TargetAvatar target={request} diameter={32} />} title={targetText} />
      </ListSection>
      {listedActions.length > 0 && (
        <PressGuard positionKey={`${cardHeight}/${listedActions.join()}`}>
          <RequestActions request={request} actions={listedActions} />
        </PressGuard>
      )}
      {/* The history has no control, so a keyboard can scroll to it only through this focus target. */}
      <View tabIndex={0}>
        <RequestTimeline request={request} />
      </View>
    </ScreenLayout>
  );
};

const RequestDetailScreen = ({ navigation, route }) => {
  const request = useRequest(route.params.clientId);
  return request ? (
    <RequestDetail key={request.clientId} request={request} onBack={navigation.goBack} />
  ) : (
    <EndedRequestLayout title="Request" />
  );
};

export default RequestDetailScreen;
