import PillButton from "../components/PillButton";
import WatchFace from "../components/WatchFace";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import { useWatchClient } from "../hooks/useWatchClient";

/** The root error boundary's fallback. Notifications do not depend on React, so they continue. */
const WatchErrorScreen = ({ resetErrorBoundary }) => (
  <WatchFace onBack={useWatchClient().device.exitApp}>
    <WatchLayout>
      <WatchMessage
        icon="warning-outline"
        color="warning"
        title="Something went wrong"
        help="Alerts aren’t affected."
      >
        <PillButton label="Try again" isCompact onPress={resetErrorBoundary} />
      </WatchMessage>
    </WatchLayout>
  </WatchFace>
);

export default WatchErrorScreen;
