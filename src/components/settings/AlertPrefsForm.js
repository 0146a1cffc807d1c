import { StyleSheet, View } from "react-native";
import { TONE_LABELS, VIBRATION_LABELS } from "../../constants/prefs";
import { useRuntime } from "../../hooks/useRuntime";
import ListSection from "../common/ListSection";
import OptionRow from "../common/OptionRow";
import SectionHeading from "../common/SectionHeading";
import SegmentedControl from "../common/SegmentedControl";
import SwitchRow from "../common/SwitchRow";

const VIBRATION_OPTIONS = Object.entries(VIBRATION_LABELS).map(([value, label]) => ({ value, label }));

/** One device's alert preferences. `onChange` gets the changed fields, and a choice plays its preview. */
const AlertPrefsForm = ({ prefs, onChange, hasVibration = true }) => {
  const { alertPreview } = useRuntime().adapters;

  const selectVibration = (vibration) => {
    alertPreview.playVibration(vibration);
    if (vibration !== prefs.vibration) onChange({ vibration });
  };

  const selectTone = (tone) => {
    alertPreview.playTone(tone);
    if (tone !== prefs.tone) onChange({ tone });
  };

  return (
    <>
      <ListSection>
        <SwitchRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={!prefs.notify && "Signals show only in the queue"}
          value={prefs.notify}
          onValueChange={(notify) => onChange({ notify })}
        />
        {prefs.notify && (
          <SwitchRow
            icon="volume-medium-outline"
            title="Sound"
            value={prefs.sound}
            onValueChange={(sound) => onChange({ sound })}
          />
        )}
      </ListSection>
      {prefs.notify && hasVibration && (
        <View style={styles.section}>
          <SectionHeading>Vibration</SectionHeading>
          <SegmentedControl
            label="Vibration"
            options={VIBRATION_OPTIONS}
            value={prefs.vibration}
            onValueChange={selectVibration}
          />
        </View>
      )}
      {prefs.notify && (
        <ListSection title="Tone" role="radiogroup">
          {Object.entries(TONE_LABELS).map(([tone, label]) => (
            <OptionRow
              key={tone}
              icon="play-circle-outline"
              title={label}
              isSelected={tone === prefs.tone}
              onPress={() => selectTone(tone)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  section: { gap: 8 },
});

export default AlertPrefsForm;
