import { useIsExportOutdated } from "../../hooks/browser/useWebExport";
import { useRuntime } from "../../hooks/useRuntime";
import Banner from "../common/Banner";

/** Renders nothing unless a reload would start a newer web app. */
const ReloadBanner = () => {
  const { webExport } = useRuntime().adapters;
  if (!useIsExportOutdated()) return null;
  return (
    <Banner
      intent="info"
      icon="arrow-up-circle"
      message="A new version of Roomcue is ready."
      actionLabel="Reload"
      onActionPress={webExport.reload}
    />
  );
};

export default ReloadBanner;
