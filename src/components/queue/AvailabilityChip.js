import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES } from "../../constants/availability";
import { maxFontScale, size } from "../../constants/theme";
import { useAvailability } from "../../hooks/settings/useAvailability";
import { useIsNarrowLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import StatusDot from "../common/StatusDot";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import StatusSheet from "../members/StatusSheet";

/** An icon replaces the label in the narrow layout. */
const AVAILABILITY_ICONS = { available: "checkmark-circle", busy: "remove-circle", offDuty: "moon" };

const AvailabilityChip = () => {
  const styles = useStyles();
  const { availability, isPending } = useAvailability();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isNarrowLayout = useIsNarrowLayout();
  const { label, intent } = AVAILABILITY_STYLES[availability];
  const icon = isPending ? "cloud-offline-outline" : AVAILABILITY_ICONS[availability];

  return (
    <>
      <Touchable
        aria-label={`Your status: ${label}${isPending ? ", Pending" : ""}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <View style={[styles.chip, isNarrowLayout && styles.iconChip]}>
          {isPending || isNarrowLayout ? (
            <Icon name={icon} size={16} color={intent} />
          ) : (
            <StatusDot intent={intent} />
          )}
          {!isNarrowLayout && (
            <ThemedText variant="caption" maxFontSizeMultiplier={maxFontScale.titleBar} style={styles.label}>
              {label}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {isSheetVisible && <StatusSheet onDismiss={() => setIsSheetVisible(false)} />}
    </>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: {
      height: size.touchTarget,
      justifyContent: "center",
      marginRight: 6,
      paddingHorizontal: 6,
      borderRadius: size.touchTarget / 2,
    },
    chip: {
      height: 32,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: 16,
      backgroundColor: colors.surface,
    },
    iconChip: { paddingHorizontal: 10 },
    label: { fontSize: 13 },
  }),
);

export default AvailabilityChip;
