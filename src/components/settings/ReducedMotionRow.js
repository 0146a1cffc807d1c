import { useIsMotionReduced, useIsSystemMotionReduced } from "../../hooks/useReducedMotion";
import { useSession } from "../../hooks/useSession";
import SwitchRow from "../common/SwitchRow";

const ReducedMotionRow = () => {
  const session = useSession();
  const isSystemEnabled = useIsSystemMotionReduced();
  return (
    <SwitchRow
      icon="accessibility-outline"
      title="Reduce motion"
      subtitle={isSystemEnabled && "On in this device’s settings"}
      value={useIsMotionReduced()}
      disabled={isSystemEnabled}
      onValueChange={(reducedMotion) => session.updateDevicePrefs({ reducedMotion })}
    />
  );
};

export default ReducedMotionRow;
