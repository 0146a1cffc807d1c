// Registers the font loader through which the icon font loads itself in a browser.
import "expo-font";
import { StyleSheet, View } from "react-native";
import { watchColors } from "../../src/constants/watchTheme";
import WatchApp from "../../watch/WatchApp";

const BEZEL_WIDTH = 6;
const SQUARE_RADIUS = 16;

/** The real watch app, clipped to the shape of `face`. */
const WatchFrame = ({ client, face, label }) => {
  const borderRadius = face.isRound ? face.size / 2 : SQUARE_RADIUS;
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.bezel, { borderRadius: borderRadius + BEZEL_WIDTH }]}
    >
      <View style={[styles.screen, { width: face.size, height: face.size, borderRadius }]}>
        <WatchApp client={client} face={face} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bezel: { alignSelf: "center", padding: BEZEL_WIDTH, backgroundColor: watchColors.bezel },
  screen: { overflow: "hidden" },
});

export default WatchFrame;
