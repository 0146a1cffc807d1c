import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import ListRow from "../src/components/common/ListRow";
import ListSection from "../src/components/common/ListSection";
import ThemedText from "../src/components/common/ThemedText";
import { useRuntime } from "../src/hooks/useRuntime";
import { formatClockTime } from "../src/utils/time";

const REFETCH_INTERVAL_MS = 2000;

const Mailbox = () => {
  const { httpClient } = useRuntime().client;
  const { data: messages = [] } = useQuery({
    queryKey: ["mailbox"],
    queryFn: () => httpClient.get("/dev/mailbox"),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <ListSection title="Mailbox">
      {messages.length === 0 && <ListRow title="No mail" subtitle="Invitations and codes arrive here." />}
      {messages.map(({ to, subject, text, sentAt }) => (
        <View key={`${to}/${sentAt}`} style={styles.message}>
          <ThemedText variant="label">{subject}</ThemedText>
          <ThemedText variant="caption" color="mutedText">
            To {to} · {formatClockTime(sentAt)}
          </ThemedText>
          <ThemedText selectable>{text.trim()}</ThemedText>
        </View>
      ))}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  message: { gap: 4, padding: 16 },
});

export default Mailbox;
