import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { isExpired } from "../../domain/requestRules";
import { useColors } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const BADGES = {
  pending: { label: "Pending", icon: "cloud-offline-outline", tone: "neutral" },
  waiting: { label: "Waiting", icon: "hourglass-outline", tone: "warning" },
  acknowledged: { label: "Acknowledged", icon: "walk", tone: "info" },
  done: { label: "Done", icon: "checkmark-circle", tone: "success" },
  cancelled: { label: "Cancelled", icon: "close-circle", tone: "error" },
  expired: { label: "Expired", icon: "time", tone: "neutral" },
};

const getBadge = (request) => {
  if (request.isPending) return BADGES.pending;
  return isExpired(request) ? BADGES.expired : BADGES[request.status];
};

const StatusBadge = ({ request }) => {
  const { label, icon, tone } = getBadge(request);
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <ThemedText variant="caption" color={tone}>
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
