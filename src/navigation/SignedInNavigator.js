import { useActivationSignOutPrompt } from "../hooks/useActivationLink";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { useSessionState } from "../hooks/useSession";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen";
import RequestDetailScreen from "../screens/queue/RequestDetailScreen";
import SendScreen from "../screens/send/SendScreen";
import QueueTabNavigator from "./QueueTabNavigator";
import ScreenStack from "./ScreenStack";

const SCREENS = {
  Queue: QueueTabNavigator,
  Send: SendScreen,
  RequestDetail: RequestDetailScreen,
};

const SignedInNavigator = ({ activationLink }) => {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const isMotionReduced = useReducedMotion();
  useActivationSignOutPrompt(activationLink);

  return isLoaded ? <ScreenStack screens={SCREENS} isMotionReduced={isMotionReduced} /> : <FirstSyncScreen />;
};

export default SignedInNavigator;
