import ListSection from "../common/ListSection";
import ReducedMotionRow from "./ReducedMotionRow";

const AlertsSection = () => (
  <ListSection title="Alerts">
    <ReducedMotionRow />
  </ListSection>
);

export default AlertsSection;
