import { useNavigationContainerRef } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useSignInRoutes } from "../hooks/auth/useSignInRoutes";
import { useIsSystemMotionReduced } from "../hooks/useReducedMotion";
import { useRuntime } from "../hooks/useRuntime";
import ActivationScreen from "../screens/auth/ActivationScreen";
import CodeEntryScreen from "../screens/auth/CodeEntryScreen";
import DamagedLinkScreen from "../screens/auth/DamagedLinkScreen";
import LinkServerScreen from "../screens/auth/LinkServerScreen";
import PairingScreen from "../screens/auth/PairingScreen";
import PasteLinkScreen from "../screens/auth/PasteLinkScreen";
import ServerAddressScreen from "../screens/auth/ServerAddressScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import ScreenStack from "./ScreenStack";

const SCREENS = {
  Welcome: () => WelcomeScreen,
  ServerAddress: () => ServerAddressScreen,
  LinkServer: () => LinkServerScreen,
  PasteLink: () => PasteLinkScreen,
  DamagedLink: () => DamagedLinkScreen,
  SignIn: () => SignInScreen,
  Activation: () => ActivationScreen,
  CodeEntry: () => CodeEntryScreen,
  Pairing: () => PairingScreen,
};

const createNavigationState = (route) => ({ routes: [{ name: "Welcome" }, route] });

/** `link` is the `SignInLink` with which the system started the app, or null. */
const SignedOutNavigator = ({ link, onLinkShown }) => {
  const { queryClient, signInState } = useRuntime().client;
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useIsSystemMotionReduced();
  const { getLinkRoute } = useSignInRoutes();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => {
    const { codeRequest } = signInState.store.getState();
    return codeRequest ? createNavigationState({ name: "CodeEntry", params: codeRequest }) : undefined;
  });

  const showLink = useEffectEvent(() => {
    navigationRef.reset(createNavigationState(getLinkRoute(link)));
    onLinkShown();
  });

  useEffect(() => {
    if (isReady && link) showLink();
  }, [isReady, link]);

  return (
    <QueryClientProvider client={queryClient}>
      <ScreenStack
        ref={navigationRef}
        screens={SCREENS}
        initialState={initialState}
        isMotionReduced={isMotionReduced}
        onReady={() => setIsReady(true)}
      />
    </QueryClientProvider>
  );
};

export default SignedOutNavigator;
