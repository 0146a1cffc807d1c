import { ScrollView, StyleSheet, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useLayout";
import ScreenLayout, { contentStyle } from "./ScreenLayout";

const MAX_WIDE_WIDTH = 1280;

/** A `ScreenLayout` whose two columns are side by side in the wide layout, and otherwise one below the other. */
const TwoColumnLayout = ({ firstColumn, secondColumn, ...layoutProps }) => {
  const isWideLayout = useIsWideLayout();
  const columnStyle = [styles.column, isWideLayout && styles.wideColumn];
  return (
    <ScreenLayout isScrollable={false} {...layoutProps}>
      <ScrollView contentContainerStyle={[styles.content, isWideLayout && styles.wideContent]}>
        <View style={columnStyle}>{firstColumn}</View>
        <View style={columnStyle}>{secondColumn}</View>
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, gap: 16 },
  wideContent: { maxWidth: MAX_WIDE_WIDTH, flexDirection: "row", gap: 24, paddingHorizontal: 24 },
  column: { gap: 16 },
  wideColumn: { flex: 1 },
});

export default TwoColumnLayout;
