import { Children, memo } from "react";
import { StyleSheet, Text } from "react-native";
import { lightColors, typography } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";

const isPlainText = (child) => typeof child === "string" || typeof child === "number";

/**
 * Makes each string the only child of its element. A page translator replaces the DOM's text nodes, and React
 * keeps a reference to a text node only if it has siblings: updating that node would have no effect, and
 * removing it would throw.
 */
const isolateStrings = (children) => {
  if (!Array.isArray(children)) return children;
  const childList = Children.toArray(children);
  if (childList.every(isPlainText)) return childList.join("");
  return Children.map(children, (child) => (isPlainText(child) ? <Text>{child}</Text> : child));
};

/**
 * `variant` names an entry of `typography`. `color` names a theme colour, or is a signal's colour.
 * A screen reader speaks the changes of a text that `isLive`.
 */
const ThemedText = ({ variant = "body", color = "text", isLive, style, children, ...textProps }) => (
  <Text
    // On Android, `Text` ignores `aria-live`.
    accessibilityLiveRegion={isLive ? "polite" : undefined}
    style={[variantStyles[variant], useColorStyles()[color] ?? { color }, style]}
    {...textProps}
  >
    {isolateStrings(children)}
  </Text>
);

// A browser gets a registered style as a class, which costs less to render than an inline style.
const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStylesHook((colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.keys(lightColors).map((name) => [name, { color: colors[name] }])),
  ),
);

export default memo(ThemedText);
