import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/useTheme";

const StatusDot = ({ intent }) => <View style={[styles.dot, { backgroundColor: useColors()[intent] }]} />;

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});

export default StatusDot;
