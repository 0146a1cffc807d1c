import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { getProviderLine } from "../../domain/providerLines";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useTimedSessionState } from "../../hooks/useServerTime";
import ThemedText from "../common/ThemedText";
import MemberAvatar from "../members/MemberAvatar";

const ProviderLine = ({ provider }) => {
  const { text, isReachable, waitingCount } = useTimedSessionState((state, now) =>
    getProviderLine(provider, state, now),
  );
  const isStacked = useIsStackedLayout();
  const countText = <ThemedText color="mutedText">{`${waitingCount} waiting`}</ThemedText>;

  return (
    <View accessible style={styles.line}>
      <MemberAvatar member={provider} diameter={32} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <ThemedText variant="heading" numberOfLines={1} style={styles.texts}>
            {provider.displayName}
          </ThemedText>
          {!isStacked && countText}
        </View>
        <ThemedText
          variant={isReachable ? "body" : "label"}
          color={isReachable ? "mutedText" : "warning"}
          numberOfLines={isStacked ? undefined : 1}
          style={styles.status}
        >
          {text}
        </ThemedText>
        {isStacked && countText}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 14, paddingVertical: 6 },
  texts: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  status: { fontSize: 13, lineHeight: 18 },
});

export default memo(ProviderLine);
