import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/useTheme";
import ThemedText from "./ThemedText";

const LoadingSpinner = ({ label }) => (
  <View style={styles.container}>
    <ActivityIndicator size="large" color={useColors().info} aria-label={label} />
    <ThemedText color="mutedText">{label}</ThemedText>
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 24 },
});

export default LoadingSpinner;
