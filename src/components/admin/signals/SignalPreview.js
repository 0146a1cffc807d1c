import { StyleSheet, View } from "react-native";
import { getSignalIcon, omitArchived } from "../../../domain/directory";
import { NEXT_AVAILABLE_TARGET } from "../../../domain/targets";
import { normalizeText } from "../../../domain/validation";
import { useServerMinute } from "../../../hooks/useServerTime";
import { useDirectory, useSession } from "../../../hooks/useSession";
import SectionHeading from "../../common/SectionHeading";
import RequestCard from "../../queue/RequestCard";

/** The row that a request with the form's `draft` signal would have in the queue. */
const SignalPreview = ({ draft: { label, icon, colour, urgency, defaultTarget } }) => {
  const request = {
    ...(defaultTarget ?? NEXT_AVAILABLE_TARGET),
    status: "waiting",
    urgency,
    senderId: useSession().memberId,
    roomId: omitArchived(useDirectory().rooms)[0]?.id,
    createdAt: new Date(useServerMinute()).toISOString(),
  };
  const labels = {
    signalLabel: normalizeText(label) || "Your signal",
    signalColor: colour,
    signalIcon: getSignalIcon({ icon }),
  };

  return (
    <View style={styles.preview}>
      <SectionHeading>Preview</SectionHeading>
      <RequestCard request={request} labels={labels} />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { gap: 8 },
});

export default SignalPreview;
