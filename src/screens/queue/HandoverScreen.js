import ReassignLayout from "../../components/queue/ReassignLayout";
import TargetList from "../../components/send/TargetList";

const HandoverScreen = ({ route }) => (
  <ReassignLayout clientId={route.params.clientId} title="Send to someone else" question="Who should get it?">
    {({ request, header, reassignRequest }) => (
      <TargetList
        header={header}
        selectedTarget={null}
        excludedMemberId={request.targetMemberId}
        onSelect={reassignRequest}
        onArrowKey={null}
      />
    )}
  </ReassignLayout>
);

export default HandoverScreen;
