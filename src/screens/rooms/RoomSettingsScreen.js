import Disclaimer from "../../components/banners/Disclaimer";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import TwoColumnLayout from "../../components/layouts/TwoColumnLayout";
import MemberSummary from "../../components/members/MemberSummary";
import AboutSection from "../../components/settings/AboutSection";
import ReducedMotionRow from "../../components/settings/ReducedMotionRow";
import SignOutSection from "../../components/settings/SignOutSection";
import UpdateBanner from "../../components/settings/UpdateBanner";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";

/** The Settings of a room's computer, which has no availability, alerts or watch. */
const RoomSettingsScreen = () => {
  const member = useCurrentMember();
  const allowsAnswers = useDirectory().roomsById[member.roomId]?.allowsAnswers;

  return (
    <TwoColumnLayout
      title="Settings"
      firstColumn={
        <>
          <UpdateBanner />
          <MemberSummary member={member} />
          <Disclaimer />
          <ListSection title="This device">
            <ListRow
              icon="hand-left-outline"
              title={allowsAnswers ? "Teammates can answer here" : "Sends only"}
              subtitle="An admin can change this in Settings, under Rooms"
            />
            <ReducedMotionRow />
          </ListSection>
        </>
      }
      secondColumn={
        <>
          <AboutSection />
          <SignOutSection />
        </>
      }
    />
  );
};

export default RoomSettingsScreen;
