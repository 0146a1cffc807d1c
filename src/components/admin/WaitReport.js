import { StyleSheet } from "react-native";
import { formatWaitSeconds } from "../../domain/waitTimes";
import { useDirectory } from "../../hooks/useSession";
import { formatCount } from "../../utils/text";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import ThemedText from "../common/ThemedText";
import PanelList from "../layouts/PanelList";
import SignalAvatar from "../signals/SignalAvatar";
import WaitChart from "./WaitChart";
import WaitSummary from "./WaitSummary";

const WaitRow = ({ row: { count, medianSeconds }, ...rowProps }) => (
  <ListRow
    subtitle={
      medianSeconds === null ? `${formatCount(count, "signal")}, none answered` : formatCount(count, "signal")
    }
    trailing={
      <ThemedText variant="heading" style={styles.time}>
        {formatWaitSeconds(medianSeconds)}
      </ThemedText>
    }
    {...rowProps}
  />
);

const renderSignalRow = (row) => (
  <WaitRow row={row} title={row.label} leading={<SignalAvatar signal={row} />} />
);

const renderRoomRow = (row) => <WaitRow row={row} title={row.name} leading={<Avatar icon="location" />} />;

/** Adds its item's fields to each row. A row whose item has not reached the directory yet is left out. */
const joinItems = (rows, idField, itemsById) =>
  rows.filter((row) => row[idField] in itemsById).map((row) => ({ ...itemsById[row[idField]], ...row }));

const WaitReport = ({ report }) => {
  const { signalsById, roomsById } = useDirectory();
  const signalRows = joinItems(report.bySignal, "signalTypeId", signalsById);
  const roomRows = joinItems(report.byRoom, "roomId", roomsById);

  return (
    <PanelList
      // The list has no control, so a keyboard can scroll it only if it takes the focus itself.
      tabIndex={0}
      header={
        <>
          <WaitSummary report={report} />
          <WaitChart byHour={report.byHour} />
        </>
      }
      sections={[
        { key: "signals", title: "By signal", data: signalRows, renderRow: renderSignalRow },
        { key: "rooms", title: "By room", data: roomRows, renderRow: renderRoomRow },
      ]}
      footer={
        <ThemedText variant="caption" color="mutedText">
          A wait runs from sending to the first answer, and half of all waits are shorter than the typical
          one. Cancelled and unanswered signals are counted, but left out of the times.
        </ThemedText>
      }
    />
  );
};

const styles = StyleSheet.create({
  time: { fontVariant: ["tabular-nums"] },
});

export default WaitReport;
