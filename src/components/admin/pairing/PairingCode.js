import { StyleSheet, View } from "react-native";
import { radius } from "../../../constants/theme";
import { formatServerHost } from "../../../domain/serverAddress";
import { useServerTime } from "../../../hooks/useServerTime";
import { createStylesHook } from "../../../hooks/useTheme";
import { formatWaitTime } from "../../../utils/time";
import ThemedText from "../../common/ThemedText";
import ShareableLink from "../ShareableLink";

const ExpiryCountdown = ({ expiresAt }) => {
  const remainingTime = useServerTime((now) => formatWaitTime(Date.parse(expiresAt) - now));
  return <ThemedText color="mutedText">Works once · Expires in {remainingTime}</ThemedText>;
};

/** The fields of a `PairingCodeResponse`: the code to type, and its link. */
const PairingCode = ({ code, pairingUrl, expiresAt }) => {
  const styles = useStyles();
  return (
    <>
      <ThemedText color="mutedText">
        On that device, open the app or{" "}
        <ThemedText variant="label">{formatServerHost(pairingUrl)}</ThemedText> and choose “Use a pairing
        code”.
      </ThemedText>
      <View style={styles.codeBox}>
        <ThemedText selectable variant="display" color="info" style={styles.code}>
          {code}
        </ThemedText>
        <ExpiryCountdown expiresAt={expiresAt} />
      </View>
      <ShareableLink url={pairingUrl} qrCodeLabel="QR code of the pairing link" />
    </>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    codeBox: {
      alignItems: "center",
      gap: 2,
      paddingHorizontal: 4,
      paddingVertical: 12,
      borderRadius: radius.control,
      backgroundColor: colors.infoFill,
    },
    code: { textAlign: "center" },
  }),
);

export default PairingCode;
