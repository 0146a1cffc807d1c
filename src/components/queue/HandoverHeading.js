import { StyleSheet, View } from "react-native";
import { formatRequestTitle } from "../../domain/requestLabels";
import { useDirectory } from "../../hooks/useSession";
import ThemedText from "../common/ThemedText";
import StepQuestion from "../send/StepQuestion";

const MAX_LISTED_COUNT = 4;

/** A hand-over's `question` above the `requests` that it is about. */
const HandoverHeading = ({ question, requests }) => {
  const directory = useDirectory();
  return (
    <View style={styles.heading}>
      <StepQuestion>{question}</StepQuestion>
      {requests.slice(0, MAX_LISTED_COUNT).map((request) => (
        <ThemedText key={request.clientId} color="mutedText">
          {formatRequestTitle(request, directory)}
        </ThemedText>
      ))}
      {requests.length > MAX_LISTED_COUNT && (
        <ThemedText color="mutedText">{`and ${requests.length - MAX_LISTED_COUNT} more`}</ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2 },
});

export default HandoverHeading;
