import { TONE_LABELS } from "../../constants/prefs";
import { getUrgentPrefs } from "../../domain/alertPrefs";
import { useRuntime } from "../../hooks/useRuntime";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";
import OptionRow from "../common/OptionRow";

/** The choice of tone, and the preview of urgency 4's own tone and vibration. */
const AlertToneSections = ({ prefs, onChange, hasVibration }) => {
  const { alertPreview } = useRuntime().adapters;

  const selectTone = (tone) => {
    alertPreview.playTone(tone);
    if (tone !== prefs.tone) onChange({ tone });
  };

  const previewUrgentAlert = () => {
    const { tone, vibration } = getUrgentPrefs(prefs);
    alertPreview.playTone(tone);
    alertPreview.playVibration(vibration);
  };

  return (
    <>
      <ListSection title="Tone" role="radiogroup">
        {Object.entries(TONE_LABELS).map(([tone, label]) => (
          <OptionRow
            key={tone}
            icon="play-circle-outline"
            title={label}
            subtitle={tone === prefs.tone && !prefs.sound && "Plays only when Sound is on"}
            isSelected={tone === prefs.tone}
            onPress={() => selectTone(tone)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          icon="play-circle-outline"
          title="Hear an urgent signal"
          subtitle={hasVibration ? "It has its own tone and vibration" : "It has its own tone"}
          trailing={null}
          onPress={previewUrgentAlert}
        />
      </ListSection>
    </>
  );
};

export default AlertToneSections;
