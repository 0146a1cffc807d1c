import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { isExpired } from "../../domain/requestRules";
import { useColors } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const BADGES = {
  pending: { label: "Pending", icon: "cloud-offline-outline", intent: "neutral" },
  waiting: { label: "Waiting", icon: "hourglass-outline", intent: "neutral" },
  acknowledged: { label: "Acknowledged", icon: "walk", intent: "info" },
  done: { label: "Done", icon: "checkmark-circle", intent: "success" },
  cancelled: { label: "Cancelled", icon: "close-circle", intent: "error" },
  expired: { label: "Expired", icon: "time", intent: "neutral" },
  rejected: { label: "Not sent", icon: "alert-circle", intent: "error" },
};

const getBadge = (request) => {
  if (request.isPending) return BADGES.pending;
  if (request.isUnconfirmed) return BADGES[request.confirmedRequest?.status ?? "waiting"];
  return isExpired(request) ? BADGES.expired : BADGES[request.status];
};

const StatusBadge = ({ request }) => {
  const { label, icon, intent } = getBadge(request);
  // The neutral fill is translucent, so that it also suits a late card.
  const backgroundColor = useColors()[intent === "neutral" ? "overlayFill" : `${intent}Fill`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} color={intent} />
      <ThemedText variant="caption" color={intent}>
        {label}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.badge,
  },
});

export default StatusBadge;
