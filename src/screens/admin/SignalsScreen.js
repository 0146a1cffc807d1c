import { createCatalogSections } from "../../components/admin/catalogSections";
import PlanMeter from "../../components/admin/signals/PlanMeter";
import SignalRow from "../../components/admin/signals/SignalRow";
import ActionButton from "../../components/common/ActionButton";
import FooterNote from "../../components/common/FooterNote";
import ListRow from "../../components/common/ListRow";
import Panel from "../../components/common/Panel";
import PanelList from "../../components/layouts/PanelList";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import { formatPlanLimit } from "../../domain/errorMessages";
import { getPlanUsage } from "../../domain/plan";
import { useDirectory } from "../../hooks/useSession";

const SignalsScreen = ({ navigation }) => {
  const directory = useDirectory();
  const usage = getPlanUsage(directory);
  const builtInSignals = directory.signals.filter(({ builtIn }) => builtIn);
  const customSignals = directory.signals.filter(({ builtIn }) => !builtIn);

  const renderSignal = (signal) => (
    <SignalRow signal={signal} onPress={() => navigation.navigate("SignalForm", { signalId: signal.id })} />
  );

  return (
    <ScreenLayout
      title="Custom signals"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <>
          {usage.isAtLimit && (
            <FooterNote>{formatPlanLimit(usage.signalLimit, usage.signalCount)}.</FooterNote>
          )}
          <ActionButton
            label="Add"
            icon="add"
            isDisabled={usage.isAtLimit}
            onPress={() => navigation.navigate("SignalForm")}
          />
        </>
      }
    >
      <PanelList
        header={
          <>
            <PlanMeter usage={usage} />
            {!usage.isAtLimit && (
              <Panel>
                <ListRow
                  icon="bulb-outline"
                  title="Ready-made signals"
                  subtitle="Three for each kind of clinic"
                  onPress={() => navigation.navigate("ReadyMadeSignals")}
                />
              </Panel>
            )}
          </>
        }
        sections={[
          ...createCatalogSections(customSignals, { title: "Your office", renderRow: renderSignal }),
          { key: "builtIn", title: "Built in", data: builtInSignals, renderRow: renderSignal },
        ]}
      />
    </ScreenLayout>
  );
};

export default SignalsScreen;
