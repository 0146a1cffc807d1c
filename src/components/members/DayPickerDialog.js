import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { size } from "../../constants/theme";
import { listReturnWeeks } from "../../domain/offDutyDays";
import { formatDate } from "../../utils/time";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import ThemedText from "../common/ThemedText";
import DialogLayout from "../layouts/DialogLayout";

/** Offers the days after `today`, a week at a time. Seven columns of 48 dp would not fit a small phone. */
const DayPickerDialog = ({ today, onSelect, onDismiss }) => {
  const [weekIndex, setWeekIndex] = useState(0);
  const weeks = listReturnWeeks(today);
  const dates = weeks[weekIndex];

  return (
    <DialogLayout title="First day back" onDismiss={onDismiss}>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Earlier days"
          color="info"
          isDisabled={weekIndex === 0}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
        <ThemedText variant="heading" isLive style={styles.range}>
          {`${formatDate(dates[0], "monthDay")} to ${formatDate(dates.at(-1), "monthDay")}`}
        </ThemedText>
        <IconButton
          icon="chevron-forward"
          label="Later days"
          color="info"
          isDisabled={weekIndex === weeks.length - 1}
          onPress={() => setWeekIndex(weekIndex + 1)}
        />
      </View>
      {/* The last page has fewer days, and the pager must not move. */}
      <View style={{ minHeight: weeks[0].length * size.touchTarget }}>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, "longDay")}
            trailing={null}
            onPress={() => onSelect(date)}
            style={styles.day}
          />
        ))}
      </View>
    </DialogLayout>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
  range: { flex: 1, textAlign: "center" },
  day: { minHeight: size.touchTarget, paddingHorizontal: 20 },
});

export default DayPickerDialog;
