import { formatPendingCount, omitPrefsEntries } from "../../domain/pendingActions";
import { useAlertRestrictions } from "../../hooks/alerts/useAlertRestrictions";
import { useIsOffline, useReconnect } from "../../hooks/useConnection";
import { useServerMinute } from "../../hooks/useServerTime";
import { useSession, useSessionState } from "../../hooks/useSession";
import { formatRecentTime } from "../../utils/time";
import Banner from "../common/Banner";
import RestrictionBanner from "./RestrictionBanner";

const OfflineBanner = () => {
  const lastSyncedAt = useSessionState((state) => state.lastSyncedAt);
  const now = useServerMinute();
  const { reconnect, isReconnecting } = useReconnect();
  // A request that was finished or cancelled offline has no row left to carry the Pending badge.
  const pendingCount = useSessionState((state) => omitPrefsEntries(state.outboxEntries).length);
  const syncText = `Offline. Last synced at ${formatRecentTime(lastSyncedAt, now)}`;

  return (
    <Banner
      icon="cloud-offline"
      message={pendingCount > 0 ? `${syncText}\n${formatPendingCount(pendingCount)}` : syncText}
      actionLabel={isReconnecting ? "Trying…" : "Retry"}
      onActionPress={reconnect}
    />
  );
};

/** The conditions that every signed-in screen reports. */
const StatusBanners = () => {
  const session = useSession();
  const isOffline = useIsOffline();
  const hasUnsavedData = useSessionState((state) => state.hasUnsavedData);
  const hasCorruptOutbox = useSessionState((state) => state.hasCorruptOutbox);
  const isNotifying = useSessionState((state) => state.devicePrefs.notify);
  const isMuted = useAlertRestrictions().includes("autoplay");

  return (
    <>
      {isOffline && <OfflineBanner />}
      {isNotifying && isMuted && <RestrictionBanner restriction="autoplay" />}
      {hasUnsavedData && (
        <Banner
          intent="error"
          icon="warning"
          message="This device’s storage is full. Free up some space, and keep Roomcue open while anything is Pending."
        />
      )}
      {hasCorruptOutbox && (
        <Banner
          intent="error"
          icon="warning"
          message="Pending actions saved on this device couldn’t be read. Check Sent and Received, and repeat what’s missing."
          actionLabel="OK"
          onActionPress={session.memberStorage.clearCorruptNames}
        />
      )}
    </>
  );
};

export default StatusBanners;
