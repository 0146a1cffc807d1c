import { View } from "react-native";
import { createCatalogSections } from "../../components/admin/catalogSections";
import PlanMeter from "../../components/admin/PlanMeter";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import FooterNote from "../../components/common/FooterNote";
import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import PanelList from "../../components/layouts/PanelList";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import SignalAvatar from "../../components/signals/SignalAvatar";
import { formatPlanLimit } from "../../domain/errorMessages";
import { getPlanUsage } from "../../domain/plan";
import { getDefaultTarget, getTargetName } from "../../domain/targets";
import { useDirectory } from "../../hooks/useSession";

const renderBuiltInSignal = (signal) => (
  <ListRow
    leading={<SignalAvatar signal={signal} />}
    title={signal.label}
    subtitle={`Urgency ${signal.urgency}`}
    trailing={
      <View role="img" aria-label="Locked">
        <Icon name="lock-closed-outline" color="mutedText" />
      </View>
    }
  />
);

const SignalsScreen = ({ navigation }) => {
  const directory = useDirectory();
  const usage = getPlanUsage(directory);
  const builtInSignals = directory.signals.filter(({ builtIn }) => builtIn);
  const customSignals = directory.signals.filter(({ builtIn }) => !builtIn);

  const renderCustomSignal = (signal) => {
    const target = getDefaultTarget(signal);
    return (
      <ListRow
        leading={<SignalAvatar signal={signal} />}
        title={signal.label}
        subtitle={`Urgency ${signal.urgency}${target ? ` · ${getTargetName(target, directory)}` : ""}`}
        onPress={() => navigation.navigate("SignalForm", { signalId: signal.id })}
      />
    );
  };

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
            {customSignals.length === 0 && (
              <Banner
                isInline
                intent="info"
                icon="bulb"
                message="Add signals in your team’s own words, such as X-rays ready or Room turnover."
              />
            )}
          </>
        }
        sections={[
          ...createCatalogSections(customSignals, { title: "Your office", renderRow: renderCustomSignal }),
          { key: "builtIn", title: "Built in", data: builtInSignals, renderRow: renderBuiltInSignal },
        ]}
      />
    </ScreenLayout>
  );
};

export default SignalsScreen;
