import { StyleSheet } from "react-native";
import Avatar from "../../components/common/Avatar";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import SwitchRow from "../../components/common/SwitchRow";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import AlertPrefsForm from "../../components/settings/AlertPrefsForm";
import TestAlertButton from "../../components/settings/TestAlertButton";
import WatchSetupSteps from "../../components/settings/WatchSetupSteps";
import { WATCH_STATUSES } from "../../constants/watchStatuses";
import { useWatchStatus } from "../../hooks/settings/useWatchStatus";
import { useSession, useSessionState } from "../../hooks/useSession";

const WatchSettingsScreen = ({ navigation }) => {
  const session = useSession();
  const status = useWatchStatus();
  const prefs = useSessionState((state) => state.watchPrefs);
  const { label, help, icon, intent, setupStepIndex } = WATCH_STATUSES[status];

  if (status === "planExcluded" || status === "unsupported") {
    return (
      <ScreenLayout title="Watch" onBack={navigation.goBack}>
        <EmptyState icon={icon} intent={intent} title={label} message={help} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout title="Watch" onBack={navigation.goBack}>
      <ListSection>
        <ListRow
          leading={<Avatar icon={icon} intent={intent} diameter={48} />}
          title={label}
          subtitle={help}
          style={styles.status}
        />
      </ListSection>
      {setupStepIndex !== null && <WatchSetupSteps currentIndex={setupStepIndex} />}
      <AlertPrefsForm prefs={prefs} onChange={session.updateWatchPrefs} />
      <ListSection>
        <SwitchRow
          icon="accessibility-outline"
          title="Reduce motion on the watch"
          value={prefs.reducedMotion}
          onValueChange={(reducedMotion) => session.updateWatchPrefs({ reducedMotion })}
        />
      </ListSection>
      <TestAlertButton
        deviceId={session.device.watchId}
        isDisabled={status !== "connected" || !prefs.notify}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  status: { paddingVertical: 16 },
});

export default WatchSettingsScreen;
