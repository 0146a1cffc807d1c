import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatRequestTitle, getNameForViewer } from "../../domain/requestLabels";
import { useRequest } from "../../hooks/queue/useRequests";
import { useTransitionRequest } from "../../hooks/queue/useTransitionRequest";
import { useDirectory, useSession } from "../../hooks/useSession";
import PressGuard from "../common/PressGuard";
import ScreenLayout from "../layouts/ScreenLayout";
import EndedRequestLayout from "./EndedRequestLayout";
import HandoverHeading from "./HandoverHeading";

/**
 * The frame of a screen on which one choice reassigns the request `clientId`.
 * `children` is a function of `{ request, header, reassignRequest(payload) }` that renders the choices.
 */
const ReassignLayout = ({ clientId, title, question, children }) => {
  const navigation = useNavigation();
  const { memberId } = useSession();
  const directory = useDirectory();
  const request = useRequest(clientId);
  const transitionRequest = useTransitionRequest();

  if (request?.assigneeId) {
    const heading = `Already taken by ${getNameForViewer(request.assigneeId, directory, memberId)}`;
    return (
      <EndedRequestLayout title={title} heading={heading} message={formatRequestTitle(request, directory)} />
    );
  }
  if (request?.status !== "waiting") return <EndedRequestLayout title={title} />;

  const reassignRequest = (payload) => {
    transitionRequest(request, "reassign", payload);
    navigation.goBack();
  };
  const header = <HandoverHeading question={question} requests={[request]} />;

  return (
    <ScreenLayout title={title} onBack={navigation.goBack} isScrollable={false}>
      <PressGuard style={styles.choices}>{children({ request, header, reassignRequest })}</PressGuard>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  choices: { flex: 1 },
});

export default ReassignLayout;
