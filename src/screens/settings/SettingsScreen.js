import AppleDeviceBanner from "../../components/auth/AppleDeviceBanner";
import Disclaimer from "../../components/banners/Disclaimer";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import TwoColumnLayout from "../../components/layouts/TwoColumnLayout";
import AboutSection from "../../components/settings/AboutSection";
import AlertsSection from "../../components/settings/AlertsSection";
import OfficeSection from "../../components/settings/OfficeSection";
import ProfilePanel from "../../components/settings/ProfilePanel";
import SetupChecklist from "../../components/settings/SetupChecklist";
import SystemRestrictionBanner from "../../components/settings/SystemRestrictionBanner";
import UpdateBanner from "../../components/settings/UpdateBanner";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { useSetupProgress } from "../../hooks/settings/useSetupProgress";

const SettingsScreen = () => {
  const signOut = useSignOut();
  const { isVisible: isChecklistVisible } = useSetupProgress();
  return (
    <TwoColumnLayout
      title="Settings"
      header={<SystemRestrictionBanner />}
      firstColumn={
        <>
          <UpdateBanner />
          <AppleDeviceBanner />
          {isChecklistVisible && <SetupChecklist />}
          <ProfilePanel />
          <Disclaimer />
          <AlertsSection />
        </>
      }
      secondColumn={
        <>
          <OfficeSection />
          <AboutSection />
          <ListSection>
            <ListRow
              icon="log-out-outline"
              title="Sign out"
              isDestructive
              trailing={null}
              onPress={signOut}
            />
          </ListSection>
        </>
      }
    />
  );
};

export default SettingsScreen;
