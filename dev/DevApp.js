import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import App from "../App";
import Icon from "../src/components/common/Icon";
import IconButton from "../src/components/common/IconButton";
import ThemedText from "../src/components/common/ThemedText";
import Touchable from "../src/components/common/Touchable";
import AppProviders from "../src/components/providers/AppProviders";
import { useIsWideLayout } from "../src/hooks/useLayout";
import { useClientState } from "../src/hooks/useRuntime";
import { createStylesHook } from "../src/hooks/useTheme";
import { createQueryClient } from "../src/sync/queryClient";
import Mailbox from "./Mailbox";
import TestLogins from "./TestLogins";
import WatchNotificationList from "./watch/WatchNotificationList";
import { WatchPreview, WatchPreviewSettings } from "./watch/WatchPreview";

const queryClient = createQueryClient({ gcTime: 0 });

/** Beside the app on a computer. On a phone it is below the app, and collapses after a sign-in. */
const DevPanel = ({ watch }) => {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isSignedIn = useClientState(({ session }) => session !== null);
  const [isExpandedByChoice, setIsExpandedByChoice] = useState(null);

  if (!(isExpandedByChoice ?? (isWideLayout || !isSignedIn))) {
    return (
      <Touchable
        aria-label="Open dev tools"
        hitSlop={16}
        onPress={() => setIsExpandedByChoice(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="onInverseSurface" />
      </Touchable>
    );
  }

  const accountTools = (
    <>
      <TestLogins onSignedIn={() => setIsExpandedByChoice(null)} />
      <Mailbox />
    </>
  );

  return (
    <SafeAreaView
      edges={["bottom"]}
      style={[styles.panel, isWideLayout ? styles.sidePanel : styles.bottomPanel]}
    >
      <View style={styles.header}>
        <ThemedText variant="heading">Dev tools</ThemedText>
        <IconButton icon="close" label="Close dev tools" onPress={() => setIsExpandedByChoice(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {!isSignedIn && accountTools}
        {watch && (
          <>
            <WatchPreview watch={watch} />
            <WatchNotificationList tray={watch.tray} />
            <WatchPreviewSettings watch={watch} />
          </>
        )}
        {isSignedIn && accountTools}
      </ScrollView>
    </SafeAreaView>
  );
};

const DevApp = ({ runtime, watch }) => (
  <AppProviders runtime={runtime}>
    <View style={{ flex: 1, flexDirection: useIsWideLayout() ? "row" : "column" }}>
      <App runtime={runtime} />
      <QueryClientProvider client={queryClient}>
        <DevPanel watch={watch} />
      </QueryClientProvider>
    </View>
  </AppProviders>
);

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    handle: {
      position: "absolute",
      top: "50%",
      left: 0,
      width: 15,
      height: 48,
      alignItems: "center",
      justifyContent: "center",
      borderTopRightRadius: 8,
      borderBottomRightRadius: 8,
      backgroundColor: colors.inverseSurface,
    },
    panel: { backgroundColor: colors.track },
    sidePanel: { width: 320 },
    bottomPanel: { height: "40%" },
    header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingLeft: 16 },
    content: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  }),
);

export default DevApp;
