import { useState } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import EmptyState from "../../components/common/EmptyState";
import LoadingSpinner from "../../components/common/LoadingSpinner";
import ScreenLayout, { contentStyle } from "../../components/layouts/ScreenLayout";
import ExportButton from "../../components/reports/ExportButton";
import PeriodPicker from "../../components/reports/PeriodPicker";
import WaitReport from "../../components/reports/WaitReport";
import { getErrorMessage } from "../../domain/errorMessages";
import { REPORT_FIGURES } from "../../domain/reportFigures";
import { useReportPeriod } from "../../hooks/admin/useReportPeriod";
import { useWaitTimes } from "../../hooks/admin/useWaitTimes";
import { useIsOffline } from "../../hooks/useConnection";
import { useColors } from "../../hooks/useTheme";

const MAX_REPORT_WIDTH = 1440;

const formatEmptyTitle = ({ span, period }) => {
  if (span === "month") return `No signals in ${period.label}`;
  return span === 1 ? "No signals today" : `No signals in the last ${span} days`;
};

const WaitTimesScreen = ({ navigation }) => {
  const colors = useColors();
  const isOffline = useIsOffline();
  const periodState = useReportPeriod();
  const [figure, setFigure] = useState(REPORT_FIGURES[0]);
  const { data: reports, error, refetch, isRefetching } = useWaitTimes(periodState.period);
  const hasRequests = reports?.report.count > 0;

  const renderContent = () => {
    if (hasRequests) return <WaitReport {...reports} figure={figure} onFigureChange={setFigure} />;
    if (reports) {
      return (
        <EmptyState
          icon="stats-chart"
          title={formatEmptyTitle(periodState)}
          message="Choose another period, or come back when your team has sent some."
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
      action={hasRequests && <ExportButton period={periodState.period} />}
      isScrollable={false}
    >
      <ScrollView
        testID="wait-times"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefetching}
            onRefresh={refetch}
            colors={[colors.info]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <PeriodPicker {...periodState} />
        {reports && error && (
          <Banner
            isInline
            icon="alert-circle"
            message="Couldn’t refresh these figures"
            actionLabel="Try again"
            onActionPress={refetch}
          />
        )}
        {renderContent()}
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, maxWidth: MAX_REPORT_WIDTH, flexGrow: 1, gap: 12 },
});

export default WaitTimesScreen;
