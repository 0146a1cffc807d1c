import { ALERT_RESTRICTIONS } from "../../constants/alertRestrictions";
import { useResolveRestriction } from "../../hooks/alerts/useAlertRestrictions";
import Banner from "../common/Banner";

const RestrictionBanner = ({ restriction }) => {
  const resolveRestriction = useResolveRestriction();
  return (
    <Banner {...ALERT_RESTRICTIONS[restriction]} onActionPress={() => resolveRestriction(restriction)} />
  );
};

export default RestrictionBanner;
