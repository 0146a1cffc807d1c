import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import EmptyState from "../../components/common/EmptyState";
import { formatPendingCount, omitPrefsEntries } from "../../domain/pendingActions";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { useServerInfo } from "../../hooks/useServerInfo";
import { useSessionState } from "../../hooks/useSession";

/** Shown while this app is older than the server's `minimumAppVersion`. */
const UpdateRequiredScreen = () => {
  const { serverVersion, downloadAndroidApp } = useServerInfo();
  const pendingCount = useSessionState((state) => omitPrefsEntries(state.outboxEntries).length);
  const signOut = useSignOut();
  const instruction = downloadAndroidApp ? "Install" : "Ask your office for";

  return (
    <AuthLayout>
      <EmptyState
        icon="arrow-up-circle"
        title="Update Roomcue to continue"
        message={`This app is too old for your office and can miss signals. ${instruction} version ${serverVersion}. You’ll stay signed in.`}
      />
      {pendingCount > 0 && (
        <Banner
          isInline
          icon="time"
          message={`${formatPendingCount(pendingCount)}, and will be kept for after the update.`}
        />
      )}
      {downloadAndroidApp && (
        <ActionButton label="Get the update" icon="download-outline" onPress={downloadAndroidApp} />
      )}
      <ActionButton label="Sign out" variant="text" onPress={signOut} />
    </AuthLayout>
  );
};

export default UpdateRequiredScreen;
