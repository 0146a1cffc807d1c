import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../hooks/useTheme";
import Logo from "../common/Logo";
import ThemedText from "../common/ThemedText";

/** The logo and the name. With `isCompact` they take one row, so that a form fits above the keyboard. */
const Brand = ({ isCompact, style }) => {
  const styles = useStyles();
  return (
    <View style={[styles.brand, isCompact && styles.compactBrand, style]}>
      <View style={[styles.logoTile, isCompact && styles.compactLogoTile]}>
        <Logo size={isCompact ? 32 : 64} />
      </View>
      <ThemedText variant="display" color="onPrimary" maxFontSizeMultiplier={isCompact ? 1 : undefined}>
        Roomcue
      </ThemedText>
      {!isCompact && (
        <ThemedText color="onPrimary" style={styles.tagline}>
          What’s ready, who it’s for, where to go
        </ThemedText>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    brand: { alignItems: "center", justifyContent: "center", gap: 6, paddingVertical: 24 },
    compactBrand: { flexDirection: "row", gap: 12, paddingVertical: 12 },
    logoTile: { marginBottom: 8, padding: 16, borderRadius: 24, backgroundColor: colors.onPrimary },
    compactLogoTile: { marginBottom: 0, padding: 8, borderRadius: 12 },
    tagline: { fontSize: 16, textAlign: "center" },
  }),
);

export default Brand;
