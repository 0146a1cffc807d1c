import { memo } from "react";
import { useSession, useSessionState } from "../../hooks/useSession";
import Banner from "../common/Banner";
import AlertBanners from "./AlertBanners";
import ConnectionBanner from "./ConnectionBanner";
import ReloadBanner from "./ReloadBanner";

/** The conditions that every signed-in screen reports. */
const StatusBanners = () => {
  const session = useSession();
  const hasUnsavedData = useSessionState((state) => state.hasUnsavedData);
  const hasCorruptOutbox = useSessionState((state) => state.hasCorruptOutbox);

  return (
    <>
      <ConnectionBanner />
      <AlertBanners />
      <ReloadBanner />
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

export default memo(StatusBanners);
