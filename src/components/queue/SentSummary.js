import { getMemberName } from "../../domain/requestLabels";
import { getDeliveryStatus } from "../../domain/requestRules";
import { useServerTime } from "../../hooks/useServerTime";
import { useSessionState } from "../../hooks/useSession";
import { formatClockTime } from "../../utils/time";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const DELIVERY_STYLES = {
  delivered: { label: "Delivered", icon: "checkmark-done", color: "mutedText" },
  overdue: { label: "Not delivered yet", icon: "warning", color: "warning" },
};

const DeliveryStatus = ({ request }) => {
  const deliveryStatus = useServerTime((now) => getDeliveryStatus(request, now));
  if (!deliveryStatus) return null;
  const { label, icon, color } = DELIVERY_STYLES[deliveryStatus];
  return (
    <>
      {" · "}
      <Icon name={icon} size={14} color={color} />
      {"\u00A0"}
      <ThemedText color={color}>{label}</ThemedText>
    </>
  );
};

/** The inline content of a Sent row's last line. */
const SentSummary = ({ request, labels }) => {
  const memberId = request.assigneeId ?? request.candidateId;
  const memberName = useSessionState(({ directory }) => getMemberName(memberId, directory));

  if (request.status === "acknowledged") return labels.assigneeText;
  if (request.status === "done") return `${memberName} · ${formatClockTime(request.doneAt)}`;
  return (
    <>
      {request.candidateId ? `Offered to ${memberName}` : labels.targetText}
      <DeliveryStatus request={request} />
    </>
  );
};

export default SentSummary;
