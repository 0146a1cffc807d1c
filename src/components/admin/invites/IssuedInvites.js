import { useState } from "react";
import Avatar from "../../common/Avatar";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import ListSection from "../../common/ListSection";
import InviteLinkDialog from "./InviteLinkDialog";

/** The invites that were just created. A row shows its link. */
const IssuedInvites = ({ invites }) => {
  const [selectedInvite, setSelectedInvite] = useState(null);
  return (
    <>
      <ListSection title="Invited just now">
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            leading={
              invite.emailSent ? (
                <Avatar icon="mail" intent="success" />
              ) : (
                <Avatar icon="warning" intent="warning" />
              )
            }
            title={invite.email}
            subtitle={invite.emailSent ? "Email sent" : "Email not sent. Share the link yourself"}
            trailing={<Icon name="qr-code-outline" color="info" />}
            accessibilityHint="Shows the activation link"
            onPress={() => setSelectedInvite(invite)}
          />
        ))}
      </ListSection>
      {selectedInvite && (
        <InviteLinkDialog invite={selectedInvite} onDismiss={() => setSelectedInvite(null)} />
      )}
    </>
  );
};

export default IssuedInvites;
