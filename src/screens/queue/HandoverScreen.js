import ReassignLayout from "../../components/queue/ReassignLayout";
import TargetList from "../../components/send/TargetList";
import { isNewTarget } from "../../domain/handover";
import { getTarget } from "../../domain/targets";
import { useSession } from "../../hooks/useSession";

const HandoverScreen = ({ navigation, route }) => {
  const { memberId } = useSession();
  return (
    <ReassignLayout
      clientId={route.params.clientId}
      title="Send to someone else"
      question="Who should get it?"
    >
      {({ request, header, reassignRequest }) => (
        <TargetList
          header={header}
          selectedTarget={isNewTarget(getTarget(request), request, memberId) ? null : getTarget(request)}
          excludedMemberId={request.targetMemberId}
          onSelect={(target) =>
            isNewTarget(target, request, memberId) ? reassignRequest(target) : navigation.goBack()
          }
          onArrowKey={null}
        />
      )}
    </ReassignLayout>
  );
};

export default HandoverScreen;
