import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size } from "../../constants/theme";
import { useIsWideLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useTheme";
import StatusBanners from "../banners/StatusBanners";
import ScreenPositionProvider from "./ScreenPositionProvider";
import TitleBar from "./TitleBar";
import ToastSlot from "./ToastSlot";

/** The padding and width of a screen's content, for the screens that render their own list. */
export const contentStyle = {
  width: "100%",
  maxWidth: size.maxContentWidth,
  alignSelf: "center",
  padding: 16,
};

/**
 * The frame of every signed-in screen. `header` stays below the title bar and `footer` above the keyboard.
 * A screen with `onBack` is on the stack; one without is a tab. With `toastOffset`, a toast floats that far above
 * the bottom of the content.
 */
const ScreenLayout = ({ header, footer, isScrollable = true, toastOffset, children, ...titleBarProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = !useIsWideLayout() && !titleBarProps.onBack;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [bannerHeight, setBannerHeight] = useState(0);

  return (
    <ScreenPositionProvider bannerHeight={bannerHeight}>
      <View style={styles.screen}>
        <TitleBar {...titleBarProps} />
        <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
          <StatusBanners />
        </View>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        <ToastSlot floatingOffset={toastOffset && toastOffset + bottomInset} />
        <View style={[footer && styles.footer, { paddingBottom: bottomInset }]}>
          {footer && <View style={styles.footerContent}>{footer}</View>}
        </View>
      </View>
    </ScreenPositionProvider>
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
