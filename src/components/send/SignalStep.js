import { ScrollView, StyleSheet } from "react-native";
import { omitArchived } from "../../domain/directory";
import { useRecentSends } from "../../hooks/send/useRecentSends";
import { useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import SectionHeading from "../common/SectionHeading";
import { contentStyle } from "../layouts/ScreenLayout";
import SignalAvatar from "../signals/SignalAvatar";
import RecentSends from "./RecentSends";
import StepQuestion from "./StepQuestion";

const SignalStep = ({ onSelect, onSelectRecentSend }) => {
  const signals = omitArchived(useDirectory().signals);
  const customSignals = signals.filter(({ builtIn }) => !builtIn);
  const recentSends = useRecentSends();

  const renderSignal = (signal) => (
    <Panel key={signal.id}>
      <ListRow
        leading={<SignalAvatar signal={signal} diameter={44} />}
        title={signal.label}
        subtitle={`Urgency ${signal.urgency}`}
        onPress={() => onSelect(signal.id)}
        style={styles.row}
      />
    </Panel>
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {recentSends.length > 0 && <RecentSends recentSends={recentSends} onSelect={onSelectRecentSend} />}
      <StepQuestion>What’s ready?</StepQuestion>
      {signals.filter(({ builtIn }) => builtIn).map(renderSignal)}
      {customSignals.length > 0 && <SectionHeading>Your office</SectionHeading>}
      {customSignals.map(renderSignal)}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, gap: 12 },
  row: { minHeight: 68 },
});

export default SignalStep;
