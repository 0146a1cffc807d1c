import { StyleSheet, View } from "react-native";
import TimeOfDay from "./TimeOfDay";
import WatchText from "./WatchText";

const TitleHeader = ({ title }) => (
  <View style={title ? styles.header : styles.timeOnlyHeader}>
    <TimeOfDay />
    {title && (
      <WatchText role="heading" variant="heading" isCentered>
        {title}
      </WatchText>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { gap: 2 },
  timeOnlyHeader: { marginBottom: -3 },
});

export default TitleHeader;
