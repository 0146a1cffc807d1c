import { useNavigation } from "@react-navigation/native";
import { DEVICE_STYLES } from "../../constants/prefs";
import { formatAlertStyle, formatSound } from "../../domain/alertPrefs";
import { useSession, useSessionState } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import ReducedMotionRow from "./ReducedMotionRow";
import WatchRow from "./WatchRow";

const DeviceRow = () => {
  const navigation = useNavigation();
  const { kind } = useSession().device;
  const prefs = useSessionState((state) => state.devicePrefs);
  const alertStyle = kind === "phone" ? formatAlertStyle(prefs) : formatSound(prefs);
  return (
    <ListRow
      {...DEVICE_STYLES[kind]}
      subtitle={prefs.notify ? alertStyle : "Notifications off"}
      onPress={() => navigation.navigate("DeviceAlerts")}
    />
  );
};

const AlertsSection = () => (
  <ListSection title="Alerts">
    <DeviceRow />
    <WatchRow />
    <ReducedMotionRow />
  </ListSection>
);

export default AlertsSection;
