import ScreenLayout from "../../components/layouts/ScreenLayout";
import AlertPrefsForm from "../../components/settings/AlertPrefsForm";
import SystemRestrictionBanner from "../../components/settings/SystemRestrictionBanner";
import TestAlertButton from "../../components/settings/TestAlertButton";
import { DEVICE_STYLES } from "../../constants/prefs";
import { useSession, useSessionState } from "../../hooks/useSession";

const DeviceAlertsScreen = ({ navigation }) => {
  const { device, updateDevicePrefs } = useSession();
  const prefs = useSessionState((state) => state.devicePrefs);

  return (
    <ScreenLayout
      title={DEVICE_STYLES[device.kind].title}
      onBack={navigation.goBack}
      header={<SystemRestrictionBanner />}
    >
      <AlertPrefsForm prefs={prefs} onChange={updateDevicePrefs} hasVibration={device.kind === "phone"} />
      <TestAlertButton deviceId={device.id} isDisabled={!prefs.notify} />
    </ScreenLayout>
  );
};

export default DeviceAlertsScreen;
