import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWideLayout } from "../../hooks/useLayout";
import IconButton from "../common/IconButton";
import ThemedText from "../common/ThemedText";
import ModalFrame from "./ModalFrame";

const SHEET_RADIUS = 20;

/** A bottom sheet on a phone, and a dialog on a wide screen. */
const SheetLayout = ({ title, onDismiss, children }) => {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <ModalFrame
      label={title}
      windowStyle={!isWideLayout && styles.phoneWindow}
      surfaceStyle={isWideLayout ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }]}
      onDismiss={onDismiss}
    >
      <View style={styles.heading}>
        <ThemedText variant="title" role="heading" style={styles.title}>
          {title}
        </ThemedText>
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      </View>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  phoneWindow: { justifyContent: "flex-end" },
  sheet: { maxWidth: 480, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  dialog: { maxWidth: 420, borderRadius: SHEET_RADIUS },
  heading: { flexDirection: "row", alignItems: "center", paddingTop: 8, paddingLeft: 16, paddingRight: 4 },
  title: { flex: 1 },
  content: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 20 },
});

export default SheetLayout;
