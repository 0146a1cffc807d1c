import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { useIsOffline, useReconnect } from "../../hooks/useConnection";

/** Shown to a signed-in member until this device has the office's data. */
const FirstSyncScreen = () => {
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const { reconnect, isReconnecting } = useReconnect();

  return (
    <AuthLayout>
      {isOffline ? (
        <>
          <EmptyState
            icon="cloud-offline"
            intent="warning"
            title="Can’t reach your office"
            message="Check your connection. Roomcue keeps trying."
          />
          <ActionButton label="Try again" isLoading={isReconnecting} onPress={reconnect} />
          <ActionButton label="Sign out" variant="text" onPress={signOut} />
        </>
      ) : (
        <LoadingSpinner label="Loading your office…" />
      )}
    </AuthLayout>
  );
};

export default FirstSyncScreen;
