import { omitArchived } from "../../domain/directory";
import { formatAlertDelay } from "../../domain/sendLabels";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import SignalAvatar from "../signals/SignalAvatar";
import OptionGrid from "./OptionGrid";
import RecentSends from "./RecentSends";
import StepQuestion from "./StepQuestion";

const SignalStep = ({ selectedSignalId, onSelect, onSelectRecentSend }) => {
  const signals = omitArchived(useDirectory().signals);

  const renderSignal = (signal, rowProps) => (
    <ListRow
      leading={<SignalAvatar signal={signal} diameter={44} />}
      title={signal.label}
      subtitle={formatAlertDelay(signal)}
      onPress={() => onSelect(signal.id)}
      {...rowProps}
    />
  );

  return (
    <OptionGrid
      sections={[
        { options: signals.filter(({ builtIn }) => builtIn) },
        { title: "Your office", options: signals.filter(({ builtIn }) => !builtIn) },
      ]}
      columnCount={useIsWideLayout() ? 4 : 1}
      selectedId={selectedSignalId}
      renderOption={renderSignal}
      header={
        <>
          {onSelectRecentSend && <RecentSends onSelect={onSelectRecentSend} />}
          <StepQuestion>What’s ready?</StepQuestion>
        </>
      }
    />
  );
};

export default SignalStep;
