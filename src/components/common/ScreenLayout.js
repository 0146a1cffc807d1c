import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import StatusBanners from "./StatusBanners";
import TitleBar from "./TitleBar";

/** The padding and width of a screen's content, for the screens that bring their own list. */
export const contentStyle = {
  width: "100%",
  maxWidth: size.maxContentWidth,
  alignSelf: "center",
  padding: 16,
};

/**
 * The frame of every signed-in screen. `header` stays below the title bar and `footer` above the keyboard.
 * A screen with `onBack` is on the stack; one without is a tab, where the tab bar takes the bottom inset.
 * A new `scrollKey` scrolls back to the top.
 */
const ScreenLayout = ({
  header,
  footer,
  isScrollable = true,
  scrollKey,
  onBannersLayout,
  children,
  ...titleBarProps
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = titleBarProps.onBack ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <TitleBar {...titleBarProps} />
      <View onLayout={onBannersLayout}>
        <StatusBanners />
      </View>
      {header}
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      <View style={[footer && styles.footer, { paddingBottom: bottomInset }]}>
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { ...contentStyle, flexGrow: 1, gap: 16 },
    fixedContent: { flex: 1 },
    footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
    footerContent: { ...contentStyle, gap: 8, paddingVertical: 12 },
  }),
);

export default ScreenLayout;
