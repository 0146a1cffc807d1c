import { useEffect, useEffectEvent } from "react";
import { useServerInfo } from "../hooks/useServerInfo";
import { useSessionState } from "../hooks/useSession";
import { useToast } from "../hooks/useToast";
import UpdateRequiredScreen from "../screens/auth/UpdateRequiredScreen";

/** Announces a newer version once, and replaces `children` while the server does not support this one. */
const UpdateGate = ({ children }) => {
  const { serverVersion, updateStatus, downloadAndroidApp, refetch } = useServerInfo();
  const connectionStatus = useSessionState((state) => state.connectionStatus);
  const showToast = useToast();

  // An upgrade restarts the server, so its version can change only together with `connectionStatus`.
  useEffect(() => {
    if (connectionStatus !== "offline") refetch({ cancelRefetch: false });
  }, [connectionStatus, refetch]);

  const announceUpdate = useEffectEvent(() =>
    showToast({
      message: `Roomcue ${serverVersion} is available`,
      action: downloadAndroidApp ? { label: "Update", onPress: downloadAndroidApp } : undefined,
    }),
  );

  useEffect(() => {
    if (updateStatus === "available") announceUpdate();
  }, [updateStatus]);

  return updateStatus === "required" ? <UpdateRequiredScreen /> : children;
};

export default UpdateGate;
