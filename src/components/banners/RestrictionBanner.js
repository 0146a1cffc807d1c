import { ALERT_RESTRICTIONS } from "../../constants/alertRestrictions";
import { useResolveRestriction } from "../../hooks/alerts/useAlertRestrictions";
import { useTestAlert } from "../../hooks/alerts/useTestAlert";
import { useSession } from "../../hooks/useSession";
import Banner from "../common/Banner";

const RestrictionBanner = ({ restriction }) => {
  const resolveRestriction = useResolveRestriction();
  const { sendTestAlert } = useTestAlert(useSession().device.id);
  const { blockedOutputs, ...bannerProps } = ALERT_RESTRICTIONS[restriction];

  // No setting resolves "notifierFailed". It ends with the next successful post, such as a test alert.
  const handleActionPress = () =>
    restriction === "notifierFailed" ? sendTestAlert() : resolveRestriction(restriction);

  return <Banner {...bannerProps} onActionPress={handleActionPress} />;
};

export default RestrictionBanner;
