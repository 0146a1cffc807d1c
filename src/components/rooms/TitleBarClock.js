import { StyleSheet } from "react-native";
import { maxFontScale } from "../../constants/theme";
import { useIsNarrowLayout } from "../../hooks/useLayout";
import { useServerMinute } from "../../hooks/useServerTime";
import { formatClockTime } from "../../utils/time";
import ThemedText from "../common/ThemedText";

const TitleBarClock = () => {
  const now = useServerMinute();
  if (useIsNarrowLayout()) return null;
  return (
    <ThemedText
      variant="heading"
      color="onPrimary"
      maxFontSizeMultiplier={maxFontScale.titleBar}
      style={styles.clock}
    >
      {formatClockTime(now)}
    </ThemedText>
  );
};

const styles = StyleSheet.create({
  clock: { marginRight: 20 },
});

export default TitleBarClock;
