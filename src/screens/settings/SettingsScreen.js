import AppleDeviceBanner from "../../components/auth/AppleDeviceBanner";
import Disclaimer from "../../components/banners/Disclaimer";
import TwoColumnLayout from "../../components/layouts/TwoColumnLayout";
import AboutSection from "../../components/settings/AboutSection";
import AlertsSection from "../../components/settings/AlertsSection";
import OfficeSection from "../../components/settings/OfficeSection";
import ProfilePanel from "../../components/settings/ProfilePanel";
import SetupChecklist from "../../components/settings/SetupChecklist";
import SignOutSection from "../../components/settings/SignOutSection";
import SystemRestrictionBanner from "../../components/settings/SystemRestrictionBanner";
import UpdateBanner from "../../components/settings/UpdateBanner";
import { useSetupProgress } from "../../hooks/settings/useSetupProgress";

const SettingsScreen = () => {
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
          <SignOutSection />
        </>
      }
    />
  );
};

export default SettingsScreen;
