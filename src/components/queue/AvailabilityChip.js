import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES } from "../../constants/availability";
import { maxFontScale, size } from "../../constants/theme";
import { useAvailability } from "../../hooks/settings/useAvailability";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import StatusDot from "../common/StatusDot";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import StatusSheet from "../members/StatusSheet";

const AvailabilityChip = () => {
  const styles = useStyles();
  const { availability, isPending } = useAvailability();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, intent } = AVAILABILITY_STYLES[availability];

  return (
    <>
      <Touchable
        aria-label={`Your status: ${label}${isPending ? ", Pending" : ""}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          {isPending ? (
            <Icon name="cloud-offline-outline" size={14} color={intent} />
          ) : (
            <StatusDot intent={intent} />
          )}
          <ThemedText variant="caption" maxFontSizeMultiplier={maxFontScale.titleBar} style={styles.label}>
            {label}
          </ThemedText>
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
    label: { fontSize: 13 },
  }),
);

export default AvailabilityChip;
