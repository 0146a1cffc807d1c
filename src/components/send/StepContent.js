import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import ThemedText from "../common/ThemedText";

const StepContent = ({ question, children }) => {
  // The focused control disappears with the previous step, so TalkBack would otherwise say nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);

  return (
    <View style={styles.content}>
      <ThemedText role="heading" aria-level={2} variant="title">
        {question}
      </ThemedText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12 },
});

export default StepContent;
