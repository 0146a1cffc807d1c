import { StyleSheet, View } from "react-native";
import { VIBRATION_LABELS } from "../../constants/prefs";
import { isSilent } from "../../domain/alertPrefs";
import { useRuntime } from "../../hooks/useRuntime";
import Banner from "../common/Banner";
import ListSection from "../common/ListSection";
import SectionHeading from "../common/SectionHeading";
import SegmentedControl from "../common/SegmentedControl";
import SwitchRow from "../common/SwitchRow";
import AlertToneSections from "./AlertToneSections";

const VIBRATION_OPTIONS = Object.entries(VIBRATION_LABELS).map(([value, label]) => ({ value, label }));

/** One device's alert preferences. `onChange` gets the changed fields, and a choice plays its preview. */
const AlertPrefsForm = ({ prefs, onChange, hasVibration = true }) => {
  const { alertPreview } = useRuntime().adapters;

  const selectVibration = (vibration) => {
    alertPreview.playVibration(vibration);
    if (vibration !== prefs.vibration) onChange({ vibration });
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
          {isSilent(prefs) && (
            <Banner
              isInline
              icon="warning"
              message="With sound and vibration both off, you could miss signals."
            />
          )}
        </View>
      )}
      {prefs.notify && <AlertToneSections prefs={prefs} onChange={onChange} hasVibration={hasVibration} />}
    </>
  );
};

const styles = StyleSheet.create({
  section: { gap: 8 },
});

export default AlertPrefsForm;
