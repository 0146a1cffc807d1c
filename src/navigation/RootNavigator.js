import { StyleSheet, View } from "react-native";
import SessionProviders from "../components/common/SessionProviders";
import { useActivationLink } from "../hooks/useActivationLink";
import { useClientState } from "../hooks/useRuntime";
import { createStylesHook } from "../hooks/useTheme";
import SignedInNavigator from "./SignedInNavigator";
import SignedOutNavigator from "./SignedOutNavigator";

const RootNavigator = () => {
  const styles = useStyles();
  const isStarted = useClientState((state) => state.isStarted);
  const session = useClientState((state) => state.session);
  const activationLink = useActivationLink();

  if (!isStarted) return <View style={styles.splash} />;
  if (!session) return <SignedOutNavigator activationLink={activationLink} />;
  return (
    <SessionProviders key={session.memberId} session={session}>
      <SignedInNavigator activationLink={activationLink} />
    </SessionProviders>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    splash: { flex: 1, backgroundColor: colors.gradientStart },
  }),
);

export default RootNavigator;
