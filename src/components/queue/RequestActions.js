import { useNavigation } from "@react-navigation/native";
import { REQUEST_ACTIONS } from "../../domain/requestActions";
import { useRequestAction } from "../../hooks/queue/useRequestAction";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

/** The detail screen's list of those allowed `actions` that do not answer the request. */
const RequestActions = ({ request, actions }) => {
  const navigation = useNavigation();
  const startAction = useRequestAction();

  const renderAction = (action, rowProps) =>
    actions.includes(action) && (
      <ListRow
        icon={REQUEST_ACTIONS[action].icon}
        title={REQUEST_ACTIONS[action].label}
        onPress={() => startAction(request, action)}
        {...rowProps}
      />
    );

  return (
    <ListSection>
      {renderAction("reassign")}
      {actions.includes("reassign") && (
        <ListRow
          icon="location"
          title="Change room"
          onPress={() => navigation.navigate("RoomChange", { clientId: request.clientId })}
        />
      )}
      {renderAction("release", { trailing: null })}
      {renderAction("cancel", { trailing: null, isDestructive: true })}
    </ListSection>
  );
};

export default RequestActions;
