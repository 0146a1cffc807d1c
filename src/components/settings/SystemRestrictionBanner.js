import { useAlertRestrictions } from "../../hooks/alerts/useAlertRestrictions";
import { EVERY_SCREEN_RESTRICTIONS } from "../banners/AlertBanners";
import RestrictionBanner from "../banners/RestrictionBanner";

/** Shows the most serious restriction. The next one is shown when that one has been resolved. */
const SystemRestrictionBanner = () => {
  const restriction = useAlertRestrictions().find((name) => !EVERY_SCREEN_RESTRICTIONS.includes(name));
  return restriction ? <RestrictionBanner restriction={restriction} /> : null;
};

export default SystemRestrictionBanner;
