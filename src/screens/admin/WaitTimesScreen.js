import { useState } from "react";
import { StyleSheet, View } from "react-native";
import WaitReport from "../../components/admin/WaitReport";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import SegmentedControl from "../../components/common/SegmentedControl";
import ScreenLayout, { contentStyle } from "../../components/layouts/ScreenLayout";
import { getErrorMessage } from "../../domain/errorMessages";
import { useWaitTimes } from "../../hooks/admin/useWaitTimes";
import { useIsOffline } from "../../hooks/useConnection";

const PERIOD_OPTIONS = [
  { value: 1, label: "Today" },
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
];

const WaitTimesScreen = ({ navigation }) => {
  const [dayCount, setDayCount] = useState(7);
  const isOffline = useIsOffline();
  const { data: report, error, refetch } = useWaitTimes(dayCount);
  const hasSignals = report?.count > 0;

  const renderContent = () => {
    if (hasSignals) return <WaitReport report={report} />;
    if (report) {
      return (
        <EmptyState
          icon="stats-chart"
          title={dayCount === 1 ? "No signals today" : `No signals in the last ${dayCount} days`}
          message="Once your team sends signals, you’ll see how long they wait for an answer."
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline"
          intent="neutral"
          title="Wait times need a connection"
          message="They’ll load when you’re back online."
        />
      );
    }
    if (!error) return <LoadingSpinner label="Loading wait times…" />;
    return (
      <EmptyState
        icon="alert-circle"
        intent="error"
        title="Couldn’t load wait times"
        message={getErrorMessage(error)}
      >
        <ActionButton label="Try again" variant="outlined" onPress={refetch} />
      </EmptyState>
    );
  };

  return (
    <ScreenLayout
      title="Wait times"
      onBack={navigation.goBack}
      isScrollable={!hasSignals}
      header={
        <View style={styles.period}>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={dayCount}
            onValueChange={setDayCount}
          />
        </View>
      }
    >
      {renderContent()}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  period: { ...contentStyle, paddingTop: 12, paddingBottom: 4 },
});

export default WaitTimesScreen;
