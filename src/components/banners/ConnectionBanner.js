import { countPendingActions, formatPendingCount } from "../../domain/pendingActions";
import { useIsOffline, useReconnect } from "../../hooks/useConnection";
import { useServerMinute } from "../../hooks/useServerTime";
import { useSessionState } from "../../hooks/useSession";
import { formatRecentTime } from "../../utils/time";
import Banner from "../common/Banner";

/** Reports that the device is offline, or that the server does not confirm its actions. */
const ConnectionBanner = () => {
  const isOffline = useIsOffline();
  const lastSyncedAt = useSessionState((state) => state.lastSyncedAt);
  const pendingCount = useSessionState(countPendingActions);
  const now = useServerMinute();
  const { reconnect, isReconnecting } = useReconnect();

  if (!isOffline && pendingCount === 0) return null;
  const cause = isOffline
    ? `Offline. Last synced at ${formatRecentTime(lastSyncedAt, now)}`
    : "Roomcue isn’t responding";

  return (
    <Banner
      icon="cloud-offline"
      message={pendingCount > 0 ? `${cause}\n${formatPendingCount(pendingCount)}` : cause}
      actionLabel={isReconnecting ? "Trying…" : "Retry"}
      onActionPress={reconnect}
    />
  );
};

export default ConnectionBanner;
