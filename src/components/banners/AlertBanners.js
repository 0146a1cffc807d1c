import { useAlertRestrictions } from "../../hooks/alerts/useAlertRestrictions";
import { useSessionState } from "../../hooks/useSession";
import RestrictionBanner from "./RestrictionBanner";

/** The restrictions that the member has not chosen, and so would not look for in Settings. */
export const EVERY_SCREEN_RESTRICTIONS = ["notifierFailed", "autoplay"];

const AlertBanners = () => {
  const isNotifying = useSessionState((state) => state.devicePrefs.notify);
  return useAlertRestrictions()
    .filter((restriction) => isNotifying && EVERY_SCREEN_RESTRICTIONS.includes(restriction))
    .map((restriction) => <RestrictionBanner key={restriction} restriction={restriction} />);
};

export default AlertBanners;
