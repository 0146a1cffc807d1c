import { useRuntime } from "../../hooks/useRuntime";
import Banner from "../common/Banner";

const ALERT_LIMIT_MESSAGE = "On an iPhone or iPad, Roomcue alerts you only while it’s open.";
const HOME_SCREEN_MESSAGE = "To keep it at hand, tap Share in Safari, then Add to Home Screen.";

/** Renders nothing unless the web app runs on an iPhone or iPad. */
const AppleDeviceBanner = () => {
  const { browserPlatform, deviceKind } = useRuntime().adapters;
  if (browserPlatform !== "ios") return null;
  const isInBrowserTab = deviceKind === "web";
  return (
    <Banner
      isInline
      intent="info"
      icon="share-outline"
      message={isInBrowserTab ? `${ALERT_LIMIT_MESSAGE} ${HOME_SCREEN_MESSAGE}` : ALERT_LIMIT_MESSAGE}
    />
  );
};

export default AppleDeviceBanner;
