import { StyleSheet } from "react-native";
import { useRecentSends } from "../../hooks/send/useRecentSends";
import { useDirectory } from "../../hooks/useSession";
import { omitArchived } from "../../utils/directory";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import SectionHeading from "../common/SectionHeading";
import SignalAvatar from "../common/SignalAvatar";
import RecentSends from "./RecentSends";
import StepContent from "./StepContent";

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
    <>
      {recentSends.length > 0 && <RecentSends recentSends={recentSends} onSelect={onSelectRecentSend} />}
      <StepContent question="What’s ready?">
        {signals.filter(({ builtIn }) => builtIn).map(renderSignal)}
        {customSignals.length > 0 && <SectionHeading>Your office</SectionHeading>}
        {customSignals.map(renderSignal)}
      </StepContent>
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 68 },
});

export default SignalStep;
