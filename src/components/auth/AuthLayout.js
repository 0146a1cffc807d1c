import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsWideLayout } from "../../hooks/useLayout";
import { createStylesHook, useColors } from "../../hooks/useTheme";
import IconButton from "../common/IconButton";
import ThemedText from "../common/ThemedText";
import Brand from "./Brand";

/** The frame of the screens before sign-in: the brand on a gradient, and `children` on a card. */
const AuthLayout = ({ overline, title, message, onBack, children }) => {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isForm = Boolean(title && onBack);
  useAnnouncement(title);

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 20 }]}
      >
        <Brand isCompact={isForm} style={!isWideLayout && styles.expandedBrand} />
        <View style={styles.card}>
          {title && (
            <View style={styles.heading}>
              {overline && <ThemedText color="mutedText">{overline}</ThemedText>}
              <ThemedText role="heading" variant="title">
                {title}
              </ThemedText>
              {message && <ThemedText color="mutedText">{message}</ThemedText>}
            </View>
          )}
          {children}
        </View>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon="chevron-back" label="Back" color="onPrimary" onPress={onBack} />
          </View>
        )}
      </ScrollView>
    </LinearGradient>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 16 },
    expandedBrand: { flexGrow: 1 },
    card: {
      width: "100%",
      maxWidth: 420,
      gap: 14,
      padding: 20,
      borderRadius: radius.badge,
      backgroundColor: colors.surface,
    },
    heading: { gap: 4 },
    backButton: { position: "absolute", top: 4, left: 4 },
  }),
);

export default AuthLayout;
