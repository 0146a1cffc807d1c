import { StyleSheet, View } from "react-native";
import Banner from "../../common/Banner";
import ShareableLink from "../ShareableLink";

/** The link of an invite that was just created or resent. */
const InviteLink = ({ invite: { email, emailSent, activationUrl }, style }) => (
  <View style={[styles.container, style]}>
    {emailSent ? (
      <Banner isInline intent="success" icon="mail" message={`We emailed the link to ${email}.`} />
    ) : (
      <Banner
        isInline
        icon="warning"
        message={`We couldn’t email ${email}. The link works, so share it yourself.`}
      />
    )}
    <ShareableLink url={activationUrl} qrCodeLabel="QR code of the activation link" />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 12 },
});

export default InviteLink;
