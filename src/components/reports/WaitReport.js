import { StyleSheet, View } from "react-native";
import { getHourColumns, getWeekdayColumns } from "../../domain/reportCharts";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useDirectory } from "../../hooks/useSession";
import Avatar from "../common/Avatar";
import ThemedText from "../common/ThemedText";
import MemberAvatar from "../members/MemberAvatar";
import SignalAvatar from "../signals/SignalAvatar";
import BreakdownPanel from "./BreakdownPanel";
import ChartPanel from "./ChartPanel";
import FigureTiles from "./FigureTiles";

const describeSignal = (signal) => ({ name: signal.label, avatar: <SignalAvatar signal={signal} /> });

const describeRoom = (room) => ({ name: room.name, avatar: <Avatar icon="location" /> });

const describeMember = (member) => ({ name: member.displayName, avatar: <MemberAvatar member={member} /> });

/** Returns the items of a `BreakdownPanel`. A row whose id is not yet in `itemsById` is left out. */
const createItems = (rows, idField, itemsById, describeItem) =>
  rows
    .filter((row) => row[idField] in itemsById)
    .map((row) => ({ id: row[idField], row, ...describeItem(itemsById[row[idField]]) }));

/** The headline figures of a `report` that has requests, and every breakdown of the selected `figure`. */
const WaitReport = ({ report, previousReport, figure, onFigureChange }) => {
  const { signalsById, roomsById, membersById } = useDirectory();
  const isWideLayout = useIsWideLayout();
  const groupStyle = [styles.group, isWideLayout && styles.wideGroup];
  const panelProps = { figure, style: isWideLayout && styles.widePanel };

  return (
    <>
      <FigureTiles
        report={report}
        previousReport={previousReport}
        selectedFigure={figure}
        onFigureChange={onFigureChange}
      />
      <View style={groupStyle}>
        <ChartPanel columnNoun="hour" columns={getHourColumns(report.byHour, figure)} {...panelProps} />
        {report.startDate !== report.endDate && (
          <ChartPanel
            columnNoun="weekday"
            columns={getWeekdayColumns(report.byWeekday, figure)}
            {...panelProps}
          />
        )}
      </View>
      <View style={groupStyle}>
        <BreakdownPanel
          title={`${figure.label}, by signal`}
          items={createItems(report.bySignal, "signalTypeId", signalsById, describeSignal)}
          {...panelProps}
        />
        <BreakdownPanel
          title={`${figure.label}, by room`}
          items={createItems(report.byRoom, "roomId", roomsById, describeRoom)}
          {...panelProps}
        />
        {figure.field !== "unansweredCount" && (
          <BreakdownPanel
            title={`${figure.label}, by who answered`}
            items={createItems(report.byMember, "memberId", membersById, describeMember)}
            {...panelProps}
          />
        )}
      </View>
      <ThemedText variant="caption" color="mutedText">
        A wait runs from the moment a signal enters the queue to its first answer, and half of all waits are
        shorter than the typical one. A signal is late when its wait reaches its “Late after” time. Never
        answered means cancelled or expired without an answer.
      </ThemedText>
    </>
  );
};

const styles = StyleSheet.create({
  group: { gap: 12 },
  wideGroup: { flexDirection: "row" },
  widePanel: { flex: 1 },
});

export default WaitReport;
