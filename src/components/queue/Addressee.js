import { StyleSheet, View } from "react-native";
import { describeAddressee } from "../../domain/requestSummary";
import { useTimedSessionState } from "../../hooks/useServerTime";
import ThemedText from "../common/ThemedText";
import TargetAvatar from "../members/TargetAvatar";

/** Who a request is with now: its assignee, its candidate or its target. */
const Addressee = ({ request, isHeadline }) => {
  const addressee = useTimedSessionState((state, now) => describeAddressee(request, state, now));
  return (
    <View style={styles.addressee}>
      <TargetAvatar target={addressee} diameter={isHeadline ? 28 : 24} />
      <ThemedText variant={isHeadline ? "heading" : "item"} style={styles.name}>
        {addressee.name}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  addressee: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 1,
  },
  name: { flexShrink: 1 },
});

export default Addressee;
