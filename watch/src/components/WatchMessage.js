import { ActivityIndicator, StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import { useFace } from "../hooks/useWatchClient";
import WatchIcon from "./WatchIcon";
import WatchText from "./WatchText";

const ICON_SIZE_FRACTION = 0.15;

/** A centred title and help above `children`. `color` applies to the icon or the spinner, or else to the title. */
const WatchMessage = ({ icon, isLoading, color = "info", title, help, children }) => {
  const iconSize = Math.round(useFace().size * ICON_SIZE_FRACTION);
  const isTitleFirst = !icon && !isLoading;
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.texts}>
        {icon && <WatchIcon name={icon} size={iconSize} color={color} />}
        {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={watchColors[color]} />}
        <WatchText
          role="heading"
          variant="title"
          color={isTitleFirst ? color : "text"}
          isCentered
          style={[styles.text, isTitleFirst && styles.firstTitle]}
        >
          {title}
        </WatchText>
        {Boolean(help) && (
          <WatchText color="mutedText" isCentered style={styles.text}>
            {help}
          </WatchText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: 7 },
  texts: { alignItems: "center", gap: 3, paddingHorizontal: "3%" },
  text: { alignSelf: "stretch" },
  // A round face is narrow at the top.
  firstTitle: { paddingHorizontal: "8%" },
});

export default WatchMessage;
