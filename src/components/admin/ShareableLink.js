import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius } from "../../constants/theme";
import { useCopyText } from "../../hooks/admin/useCopyText";
import ActionButton from "../common/ActionButton";
import ErrorBanner from "../common/ErrorBanner";
import ThemedText from "../common/ThemedText";

/** `url` as a QR code, and a button that copies it. */
const ShareableLink = ({ url, qrCodeLabel }) => {
  const { copyStatus, copyText } = useCopyText(url);
  const isCopied = copyStatus === "copied";

  return (
    <>
      <View accessible role="img" aria-label={qrCodeLabel} style={styles.qrCode}>
        <QRCode value={url} size={168} quietZone={16} />
      </View>
      <ThemedText color="mutedText" style={styles.help}>
        Scan it with a phone’s camera.
      </ThemedText>
      <ActionButton
        label={isCopied ? "Link copied" : "Copy link"}
        icon={isCopied ? "checkmark" : "copy-outline"}
        variant="outlined"
        onPress={copyText}
      />
      {copyStatus === "failed" && (
        <>
          <ErrorBanner message="The link couldn’t be copied. Select it below instead." />
          <ThemedText selectable>{url}</ThemedText>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", overflow: "hidden", borderRadius: radius.control },
  help: { textAlign: "center" },
});

export default ShareableLink;
