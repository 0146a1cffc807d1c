import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import Panel from "./Panel";

const SHADOW_SIZE = 4;

/** One row's part of a `Panel`. A virtualized list has no element that could wrap a whole section. */
const PanelSlice = ({ isFirst, isLast, children }) => (
  <View style={[styles.shadowClip, isFirst && styles.firstShadowClip, isLast && styles.lastShadowClip]}>
    <Panel style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {!isFirst && <Divider bold horizontalInset />}
      {children}
    </Panel>
  </View>
);

// A joined edge extends past the clip, so that the shadow has no gap between adjacent rows.
const styles = StyleSheet.create({
  shadowClip: { overflow: "hidden", marginHorizontal: -SHADOW_SIZE, paddingHorizontal: SHADOW_SIZE },
  firstShadowClip: { paddingTop: SHADOW_SIZE },
  lastShadowClip: { paddingBottom: 16 },
  joinedTop: {
    marginTop: -SHADOW_SIZE,
    paddingTop: SHADOW_SIZE,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBottom: {
    marginBottom: -SHADOW_SIZE,
    paddingBottom: SHADOW_SIZE,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});

export default PanelSlice;
