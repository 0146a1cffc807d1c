import { useNavigation } from "@react-navigation/native";
import ActionButton from "../../common/ActionButton";
import Panel from "../../common/Panel";
import ScreenLayout from "../../layouts/ScreenLayout";
import InviteLink from "./InviteLink";
import IssuedInvites from "./IssuedInvites";

const InviteResult = ({ invites, onInviteMore }) => {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title="Invited"
      onBack={navigation.goBack}
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
    >
      {invites.length === 1 ? (
        <Panel isPadded>
          <InviteLink invite={invites[0]} />
        </Panel>
      ) : (
        <IssuedInvites invites={invites} />
      )}
      <ActionButton label="Invite more people" icon="person-add" variant="text" onPress={onInviteMore} />
    </ScreenLayout>
  );
};

export default InviteResult;
