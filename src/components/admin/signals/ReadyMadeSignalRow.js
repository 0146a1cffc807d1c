import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { URGENCY_NAMES } from "../../../constants/signals";
import ListRow from "../../common/ListRow";
import OptionRow from "../../common/OptionRow";
import Panel from "../../common/Panel";
import TextField from "../../common/TextField";
import SignalAvatar from "../../signals/SignalAvatar";

/** The checkbox of the row at `index` of `useReadyMadeSignalsForm`, and its timer's field if it has one. */
const ReadyMadeSignalRow = ({ control, index, row: { signal, skipReason, isSelected } }) => {
  const { field } = useController({ control, name: `choices.${index}.isSelected` });
  const hasTimer = signal.alertDelayMinutes > 0;
  const rowProps = { title: signal.label, leading: <SignalAvatar signal={signal} /> };

  return (
    <Panel>
      {skipReason ? (
        <ListRow {...rowProps} subtitle={skipReason} />
      ) : (
        <OptionRow
          {...rowProps}
          role="checkbox"
          subtitle={`${URGENCY_NAMES[signal.urgency]} · ${hasTimer ? "Has a timer" : "Alerts at once"}`}
          isSelected={isSelected}
          onPress={() => field.onChange(!isSelected)}
        />
      )}
      {hasTimer && isSelected && (
        <View style={styles.timer}>
          <TextField
            control={control}
            name={`choices.${index}.alertDelayMinutes`}
            label={`${signal.label}: alert after (minutes)`}
            hint="A suggestion. Check it against how your clinic works"
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  timer: { paddingHorizontal: 16, paddingVertical: 12 },
});

export default ReadyMadeSignalRow;
