import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius } from "../../constants/theme";
import { useCopyText } from "../../hooks/admin/useCopyText";
import ActionButton from "../common/ActionButton";
import Banner from "../common/Banner";
import ErrorNotice from "../common/ErrorNotice";
import ThemedText from "../common/ThemedText";

/** The link of an invite that was just created or resent, as a QR code and to copy. */
const InviteLink = ({ invite: { email, emailSent, activationUrl }, style }) => {
  const { copyStatus, copyText } = useCopyText(activationUrl);
  const isCopied = copyStatus === "copied";

  return (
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
      <View accessible role="img" aria-label="QR code of the activation link" style={styles.code}>
        <QRCode value={activationUrl} size={184} quietZone={16} />
      </View>
      <ThemedText color="mutedText" style={styles.help}>
        They can scan this with their phone’s camera.
      </ThemedText>
      <ActionButton
        label={isCopied ? "Link copied" : "Copy link"}
        icon={isCopied ? "checkmark" : "copy-outline"}
        variant="outlined"
        onPress={copyText}
      />
      {copyStatus === "failed" && (
        <>
          <ErrorNotice message="The link couldn’t be copied. Select it below instead." />
          <ThemedText selectable>{activationUrl}</ThemedText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 12 },
  code: { alignSelf: "center", overflow: "hidden", borderRadius: radius.control },
  help: { textAlign: "center" },
});

export default InviteLink;
