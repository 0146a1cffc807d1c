import { useStore } from "zustand";
import Splash from "../components/common/Splash";
import WindowFrame from "../components/layouts/WindowFrame";
import IncomingLinkDialog from "../components/links/IncomingLinkDialog";
import SessionProviders from "../components/providers/SessionProviders";
import { useIncomingLink } from "../hooks/auth/useIncomingLink";
import { useMarkAppLaunched } from "../hooks/useMarkAppLaunched";
import { useClientState, useRuntime } from "../hooks/useRuntime";
import InactiveTabScreen from "../screens/auth/InactiveTabScreen";
import SignedInNavigator from "./SignedInNavigator";
import SignedOutNavigator from "./SignedOutNavigator";
import UpdateGate from "./UpdateGate";

const CurrentNavigator = () => {
  const lockStatus = useStore(useRuntime().store, (state) => state.lockStatus);
  const isStarted = useClientState((state) => state.isStarted);
  const session = useClientState((state) => state.session);
  const { link, clearLink } = useIncomingLink();

  if (lockStatus === "waiting" || lockStatus === "unavailable")
    return <InactiveTabScreen lockStatus={lockStatus} />;
  if (!isStarted) return <Splash />;
  if (!session) return <SignedOutNavigator link={link} onLinkShown={clearLink} />;
  return (
    <SessionProviders key={session.id} session={session}>
      <UpdateGate>
        <SignedInNavigator />
      </UpdateGate>
      {link && (
        <IncomingLinkDialog key={`${link.serverUrl} ${link.secret}`} link={link} onDismiss={clearLink} />
      )}
    </SessionProviders>
  );
};

const RootNavigator = () => {
  const { recordUse } = useRuntime().deviceAlerts;
  useMarkAppLaunched();

  return (
    <WindowFrame onTouchStart={recordUse} onPointerMove={recordUse} onKeyDownCapture={recordUse}>
      <CurrentNavigator />
    </WindowFrame>
  );
};

export default RootNavigator;
