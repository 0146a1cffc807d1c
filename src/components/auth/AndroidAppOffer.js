import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { useRuntime } from "../../hooks/useRuntime";
import { useServerInfo } from "../../hooks/useServerInfo";
import { createStylesHook } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import ThemedText from "../common/ThemedText";

/** In a browser, offers to get the Android app, and on Android to pass `link` to it. */
const AndroidAppOffer = ({ link }) => {
  const styles = useStyles();
  const { browserPlatform, links } = useRuntime().adapters;
  const { downloadAndroidApp } = useServerInfo();
  const isAndroid = browserPlatform === "android";
  const isComputerWithDownload = browserPlatform === "computer" && downloadAndroidApp !== null;
  if (!isAndroid && !isComputerWithDownload) return null;

  return (
    <View style={styles.container}>
      <ThemedText color="mutedText">
        The Android app alerts you while your phone is locked. You can also continue in this browser.
      </ThemedText>
      {isAndroid && (
        <ActionButton
          label="Open in the app"
          icon="open-outline"
          variant="outlined"
          onPress={() => links.launchAndroidApp(link)}
        />
      )}
      {downloadAndroidApp && (
        <ActionButton
          label="Get the Android app"
          icon="logo-android"
          variant={isAndroid ? "text" : "outlined"}
          onPress={downloadAndroidApp}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: { gap: 8, padding: 12, borderRadius: radius.control, backgroundColor: colors.background },
  }),
);

export default AndroidAppOffer;
