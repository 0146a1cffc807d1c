import { ActivityIndicator, StyleSheet } from "react-native";
import { maxFontScale, radius, size } from "../../constants/theme";
import { useRequestExport } from "../../hooks/admin/useRequestExport";
import { useIsNarrowLayout } from "../../hooks/useLayout";
import { useColors } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** The title bar's button that exports the requests of `period`. */
const ExportButton = ({ period }) => {
  const colors = useColors();
  const isNarrowLayout = useIsNarrowLayout();
  const { exportRequests, isExporting } = useRequestExport();
  return (
    <Touchable
      aria-label="Export as CSV"
      aria-busy={isExporting}
      disabled={isExporting}
      onPress={() => exportRequests(period)}
      style={styles.button}
    >
      {isExporting ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name="download-outline" color="onPrimary" />
      )}
      {!isNarrowLayout && (
        <ThemedText variant="label" color="onPrimary" maxFontSizeMultiplier={maxFontScale.titleBar}>
          Export
        </ThemedText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    height: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
});

export default ExportButton;
