import { REQUEST_ACTIONS } from "../../domain/requestActions";
import { useRequestAction } from "../../hooks/queue/useRequestAction";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import ActionButton from "../common/ActionButton";

/** The button of an `action` in `REQUEST_ACTIONS`. `buttonProps` are those of `ActionButton`. */
const RequestActionButton = ({ request, action, ...buttonProps }) => {
  const { label, icon } = REQUEST_ACTIONS[action];
  const { signalLabel, roomName } = useRequestLabels(request);
  const startAction = useRequestAction();
  return (
    <ActionButton
      label={label}
      aria-label={`${label}: ${signalLabel}, ${roomName}`}
      icon={icon}
      onPress={() => startAction(request, action)}
      {...buttonProps}
    />
  );
};

export default RequestActionButton;
