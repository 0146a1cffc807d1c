import { StyleSheet } from "react-native";
import { maxFontScale } from "../../constants/theme";
import { useServerMinute } from "../../hooks/useServerTime";
import { formatClockTime } from "../../utils/time";
import ThemedText from "../common/ThemedText";

const TitleBarClock = () => (
  <ThemedText
    variant="heading"
    color="onPrimary"
    maxFontSizeMultiplier={maxFontScale.titleBar}
    style={styles.clock}
  >
    {formatClockTime(useServerMinute())}
  </ThemedText>
);

const styles = StyleSheet.create({
  clock: { marginRight: 20 },
});

export default TitleBarClock;
