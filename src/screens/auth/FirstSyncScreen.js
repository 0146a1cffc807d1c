import { useEffect, useState } from "react";
import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import Splash from "../../components/common/Splash";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { useIsOffline, useReconnect } from "../../hooks/useConnection";
import { useRuntime } from "../../hooks/useRuntime";

// A message that appeared for a shorter wait would only flash.
const MESSAGE_DELAY_MS = 500;

/** Shown to a signed-in member until this device has the office's data. */
const FirstSyncScreen = () => {
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const { reconnect, isReconnecting } = useReconnect();
  const { scheduler } = useRuntime().adapters;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => scheduler.schedule(() => setIsSlow(true), MESSAGE_DELAY_MS), [scheduler]);

  if (!isSlow && !isOffline) return <Splash />;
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
