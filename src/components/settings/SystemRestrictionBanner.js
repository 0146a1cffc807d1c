import { useAlertRestrictions } from "../../hooks/alerts/useAlertRestrictions";
import RestrictionBanner from "../banners/RestrictionBanner";

/** Shows the most serious restriction; the next one follows once it is lifted. */
const SystemRestrictionBanner = () => {
  // Every screen already reports a muted browser.
  const restriction = useAlertRestrictions().find((name) => name !== "autoplay");
  return restriction ? <RestrictionBanner restriction={restriction} /> : null;
};

export default SystemRestrictionBanner;
