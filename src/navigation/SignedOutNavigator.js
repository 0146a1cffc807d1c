import { useNavigationContainerRef } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useIsSystemMotionReduced } from "../hooks/useReducedMotion";
import { useRuntime } from "../hooks/useRuntime";
import ActivationScreen from "../screens/auth/ActivationScreen";
import CodeEntryScreen from "../screens/auth/CodeEntryScreen";
import PasteLinkScreen from "../screens/auth/PasteLinkScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import ScreenStack from "./ScreenStack";

const SCREENS = {
  Welcome: WelcomeScreen,
  PasteLink: PasteLinkScreen,
  SignIn: SignInScreen,
  Activation: ActivationScreen,
  CodeEntry: CodeEntryScreen,
};

const SignedOutNavigator = ({ activationLink: { token, clearToken } }) => {
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useIsSystemMotionReduced();
  const [isReady, setIsReady] = useState(false);
  const { queryClient } = useRuntime().client;

  useEffect(() => {
    if (!isReady || !token) return;
    navigationRef.reset({ routes: [{ name: "Welcome" }, { name: "Activation", params: { token } }] });
    clearToken();
  }, [clearToken, isReady, navigationRef, token]);

  return (
    <QueryClientProvider client={queryClient}>
      <ScreenStack
        ref={navigationRef}
        screens={SCREENS}
        isMotionReduced={isMotionReduced}
        onReady={() => setIsReady(true)}
      />
    </QueryClientProvider>
  );
};

export default SignedOutNavigator;
