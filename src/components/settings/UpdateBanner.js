import { useServerInfo } from "../../hooks/useServerInfo";
import Banner from "../common/Banner";

/** Renders nothing unless this phone's app is older than the server. */
const UpdateBanner = () => {
  const { serverVersion, updateStatus, downloadAndroidApp } = useServerInfo();
  if (updateStatus !== "available") return null;
  const message = `Version ${serverVersion} is available.`;
  return (
    <Banner
      isInline
      intent="info"
      icon="arrow-up-circle"
      message={downloadAndroidApp ? message : `${message} Ask your office for it.`}
      actionLabel={downloadAndroidApp && "Get it"}
      onActionPress={downloadAndroidApp}
    />
  );
};

export default UpdateBanner;
