import { useNavigation } from "@react-navigation/native";
import { WATCH_STATUSES } from "../../constants/watchStatuses";
import { formatVibration } from "../../domain/alertPrefs";
import { useWatchStatus } from "../../hooks/settings/useWatchStatus";
import { useSessionState } from "../../hooks/useSession";
import ListRow from "../common/ListRow";

const WatchRow = () => {
  const navigation = useNavigation();
  const status = useWatchStatus();
  const { notify, vibration } = useSessionState((state) => state.watchPrefs);
  const { label } = WATCH_STATUSES[status];
  const alertStyle = notify ? formatVibration(vibration) : "Notifications off";

  return (
    <ListRow
      icon="watch-outline"
      title="Watch"
      subtitle={status === "connected" ? `${label} · ${alertStyle}` : label}
      onPress={() => navigation.navigate("WatchSettings")}
    />
  );
};

export default WatchRow;
