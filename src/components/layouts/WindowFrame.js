import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../hooks/useTheme";

/**
 * Keeps a window's content clear of the keyboard and of the side insets. It wraps the navigator and not each
 * screen, because a `KeyboardAvoidingView` ignores a keyboard that was visible before it mounted.
 */
const WindowFrame = ({ children, ...viewProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.window, { paddingLeft: insets.left, paddingRight: insets.right }]} {...viewProps}>
      {/* Every screen has the bottom inset as padding, and the keyboard may cover that padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.titleBar },
    content: { flex: 1, backgroundColor: colors.background },
  }),
);

export default WindowFrame;
