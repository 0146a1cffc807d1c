import { useState } from "react";
import { StyleSheet } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import FooterNote from "../../components/common/FooterNote";
import PressGuard from "../../components/common/PressGuard";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import HandoverHeading from "../../components/queue/HandoverHeading";
import TargetList from "../../components/send/TargetList";
import { getRequestsToHandOver } from "../../domain/handover";
import { formatInlineTarget } from "../../domain/sendLabels";
import { NEXT_AVAILABLE_TARGET } from "../../domain/targets";
import { useHandOverRequests } from "../../hooks/queue/useHandOverRequests";
import { useCurrentMember, useDirectory, useSessionState } from "../../hooks/useSession";

/**
 * Asks who gets the requests that are addressed to the member alone: the request `route.params.clientId` after
 * they returned it, or all of them after they went off duty.
 */
const HandoverQuestionScreen = ({ navigation, route }) => {
  const member = useCurrentMember();
  const directory = useDirectory();
  const handOverRequests = useHandOverRequests();
  const [target, setTarget] = useState(member.isProvider ? NEXT_AVAILABLE_TARGET : null);
  const returnedClientId = route.params?.clientId;
  const requests = useSessionState(({ openRequests }) =>
    getRequestsToHandOver(openRequests, member.id).filter(
      ({ clientId }) => !returnedClientId || clientId === returnedClientId,
    ),
  );
  // The wording stays as it is while the screen closes, when `requests` is already empty.
  const [isPlural] = useState(requests.length > 1);

  const submitTarget = (finalTarget) => {
    if (requests.length > 0) handOverRequests(requests, finalTarget);
    navigation.goBack();
  };

  const footer = (
    <PressGuard style={styles.buttons}>
      {requests.length === 0 && navigation.isFocused() && (
        <FooterNote>Nothing is left to pass on.</FooterNote>
      )}
      <ActionButton
        label={target ? `Send to ${formatInlineTarget(target, directory)}` : "Choose who"}
        icon="arrow-redo"
        isDisabled={!target || requests.length === 0}
        onPress={() => submitTarget(target)}
      />
      <ActionButton label={isPlural ? "Keep them" : "Keep it"} variant="text" onPress={navigation.goBack} />
    </PressGuard>
  );

  return (
    <ScreenLayout
      title="Hand over"
      onBack={navigation.goBack}
      isCloseButton
      isScrollable={false}
      footer={footer}
    >
      <PressGuard positionKey={requests.length} style={styles.choices}>
        <TargetList
          header={
            <HandoverHeading
              question={isPlural ? "Who gets your requests?" : "Who gets this request?"}
              requests={requests}
            />
          }
          selectedTarget={target}
          excludedMemberId={member.id}
          onSelect={setTarget}
          onSubmit={submitTarget}
        />
      </PressGuard>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  choices: { flex: 1 },
  buttons: { gap: 4 },
});

export default HandoverQuestionScreen;
