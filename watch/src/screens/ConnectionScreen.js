import PillButton from "../components/PillButton";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import { useWatchClient } from "../hooks/useWatchClient";

const UNREACHABLE_TITLE = "Open the app on your phone";

const MESSAGES = {
  connecting: { isLoading: true, title: "Connecting to your phone" },
  loading: { isLoading: true, title: "Loading your queue", help: "Your phone needs a connection." },
  disconnected: {
    icon: "phone-portrait-outline",
    title: UNREACHABLE_TITLE,
    help: "Your phone is out of range.",
    canRetry: true,
  },
  notResponding: {
    icon: "phone-portrait-outline",
    title: UNREACHABLE_TITLE,
    help: "Roomcue isn’t answering.",
    canRetry: true,
  },
  missingApp: { icon: "download-outline", title: "Install Roomcue on your phone", canRetry: true },
  neverOpened: {
    icon: "phone-portrait-outline",
    title: "Finish setup",
    help: "Open Roomcue on your phone once and sign in.",
    canRetry: true,
  },
  incompatible: {
    icon: "download-outline",
    title: "Update Roomcue",
    help: "Your phone and watch need the same version.",
    canRetry: true,
  },
  signedOut: {
    icon: "person-circle-outline",
    title: "Sign in on your phone",
    help: "Your queue then appears here.",
  },
  planExcluded: {
    icon: "lock-closed-outline",
    title: "Not included in your office plan",
    help: "Signals still reach your phone.",
  },
  unknown: {
    icon: "phone-portrait-outline",
    title: UNREACHABLE_TITLE,
    help: "It shows what to do next.",
    canRetry: true,
  },
};

/** Replaces every other screen while the watch has no current queue. */
const ConnectionScreen = ({ status }) => {
  const { reconnect } = useWatchClient();
  const { canRetry, ...messageProps } = MESSAGES[status];
  return (
    <WatchLayout>
      <WatchMessage {...messageProps}>
        {canRetry && <PillButton label="Try again" isCompact onPress={reconnect} />}
      </WatchMessage>
    </WatchLayout>
  );
};

export default ConnectionScreen;
