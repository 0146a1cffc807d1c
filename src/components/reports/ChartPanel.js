import { View } from "react-native";
import { formatFigure } from "../../domain/reportFigures";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";
import ColumnChart from "./ColumnChart";

/** A `figure` for each `ChartColumn`. `columnNoun` is "hour" or "weekday". */
const ChartPanel = ({ figure, columnNoun, columns, style }) => {
  const title = `${figure.label}, by ${columnNoun}`;
  const measuredColumns = columns.filter(({ value }) => value !== null);
  const maxValue = Math.max(0, ...measuredColumns.map(({ value }) => value));
  const peakColumn = maxValue > 0 ? columns.find(({ value }) => value === maxValue) : null;
  const describeColumn = ({ label, value }) => `${label}, ${formatFigure(figure, value)}`;

  return (
    <Panel isPadded style={style}>
      <View>
        <ThemedText role="heading" aria-level={2} variant="heading">
          {title}
        </ThemedText>
        <ThemedText color="mutedText">
          {peakColumn
            ? `${figure.peakLabel} ${columnNoun}: ${describeColumn(peakColumn)}`
            : "None in this period"}
        </ThemedText>
      </View>
      {peakColumn && (
        <ColumnChart
          label={`${title}: ${measuredColumns.map(describeColumn).join("; ")}`}
          columns={columns}
          peakColumn={peakColumn}
          figure={figure}
        />
      )}
    </Panel>
  );
};

export default ChartPanel;
