import { memo, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { size } from "../../constants/theme";
import { getDistinguishingEmail } from "../../domain/duplicateNames";
import { getTargetId, isSameTarget } from "../../domain/targets";
import { useTargetLabels } from "../../hooks/rooms/useTargetLabels";
import { useSessionState } from "../../hooks/useSession";
import { createStylesHook } from "../../hooks/useTheme";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import TargetAvatar from "../members/TargetAvatar";
import Columns from "./Columns";
import ShowAllButton from "./ShowAllButton";

const COLLAPSED_CHIP_COUNT = 8;
/** The height of a name and a warning, which a chip reserves so that a new warning moves no button. */
const TEXT_HEIGHT = 36;

const TargetChip = ({ target, isSelected, onPress }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { name, warning } = useTargetLabels(target);
  const email = useSessionState((state) => {
    const person = state.directory.membersById[target.targetMemberId];
    return person && getDistinguishingEmail(person, state);
  });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <TargetAvatar target={target} diameter={26} />
      <View style={[styles.texts, { minHeight: TEXT_HEIGHT * fontScale }]}>
        <ThemedText variant="label" numberOfLines={1} style={!isSelected && styles.unselectedName}>
          {name}
        </ThemedText>
        {Boolean(warning || email) && (
          <ThemedText
            variant="caption"
            color={warning ? "warning" : "mutedText"}
            numberOfLines={1}
            style={styles.detail}
          >
            {[warning, email].filter(Boolean).join(" · ")}
          </ThemedText>
        )}
      </View>
    </Touchable>
  );
};

const TargetChips = ({ targets, selectedTarget, columnCount, onSelect }) => {
  const isCollapsible = targets.length > COLLAPSED_CHIP_COUNT;
  // The last target is Next available.
  const firstTargets = isCollapsible
    ? [...targets.slice(0, COLLAPSED_CHIP_COUNT - 1), targets.at(-1)]
    : targets;
  const isSelected = (target) => isSameTarget(target, selectedTarget);
  const [expansionChoice, setExpansionChoice] = useState(null);
  const isExpanded = expansionChoice ?? !firstTargets.some(isSelected);

  const selectTarget = (target) => {
    // Collapsing the chips now would move the signal buttons.
    setExpansionChoice(isExpanded);
    onSelect(target);
  };

  return (
    <View>
      <Columns role="radiogroup" aria-label="Send to" columnCount={columnCount}>
        {(isExpanded ? targets : firstTargets).map((target) => (
          <TargetChip
            key={getTargetId(target)}
            target={target}
            isSelected={isSelected(target)}
            onPress={() => selectTarget(target)}
          />
        ))}
      </Columns>
      {isCollapsible && <ShowAllButton isExpanded={isExpanded} onExpandedChange={setExpansionChoice} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    chip: {
      minHeight: size.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 7,
      paddingVertical: 5,
      borderWidth: 1,
      borderRadius: size.touchTarget / 2,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    // The padding shrinks as the border grows, so that the content does not move.
    selectedChip: {
      paddingHorizontal: 6,
      paddingVertical: 4,
      borderWidth: 2,
      borderColor: colors.info,
      backgroundColor: colors.infoFill,
    },
    texts: { flex: 1, justifyContent: "center" },
    unselectedName: { fontWeight: "500" },
    detail: { fontSize: 11 },
  }),
);

export default memo(TargetChips);
