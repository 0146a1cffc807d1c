import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getRowActions } from "../../domain/rowActions";
import { useTimedSessionState } from "../../hooks/useServerTime";
import RequestButtons from "./RequestButtons";
import RequestCard from "./RequestCard";

/** A card with its buttons, below any in `children`. A press on it shows the request's own screen, unless `isPressIgnored`. */
const RequestRow = ({ request, view, isPressIgnored, children }) => {
  const navigation = useNavigation();
  const actions = useTimedSessionState((state, now) => getRowActions(request, view, state, now));

  const showDetail = () => {
    if (!isPressIgnored) navigation.navigate("RequestDetail", { clientId: request.clientId });
  };

  const buttons = actions.length > 0 && <RequestButtons request={request} actions={actions} />;

  return (
    <RequestCard request={request} view={view} onPress={showDetail}>
      {(children || buttons) && (
        <>
          {children}
          {buttons}
        </>
      )}
    </RequestCard>
  );
};

export default memo(RequestRow);
