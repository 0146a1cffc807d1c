import { StyleSheet, View } from "react-native";
import { isTimed } from "../../domain/requestRules";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import { useSignalTint } from "../../hooks/rooms/useSignalTint";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import { TILE_PADDING } from "./boardLayout";
import TileText from "./TileText";

/** A tile's signal: in its full colour while the request needs an answer, and tinted otherwise. */
const SignalBand = ({ request, otherCount, scale }) => {
  const { signalLabel, signalIcon, signalColor } = useRequestLabels(request);
  const solidColor = useSignalColor(signalColor, "onPrimary");
  const tint = useSignalTint(signalColor);
  const needsAnswer = request.status === "waiting" && !isTimed(request);
  const color = needsAnswer ? "onPrimary" : tint.textColor;

  return (
    <View
      style={[
        styles.band,
        { gap: 5 * scale, paddingHorizontal: TILE_PADDING * scale, paddingVertical: 6 * scale },
        { backgroundColor: needsAnswer ? solidColor : tint.fillColor },
      ]}
    >
      <Icon name={signalIcon} size={16 * scale} color={color} />
      <TileText variant="label" fontSize={13 * scale} color={color} style={styles.label}>
        {signalLabel}
      </TileText>
      {otherCount > 0 && (
        <View role="img" aria-label={`${otherCount} more`}>
          <TileText variant="label" fontSize={13 * scale} color={color}>{`+${otherCount}`}</TileText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { flexDirection: "row", alignItems: "center" },
  label: { flexGrow: 1 },
});

export default SignalBand;
