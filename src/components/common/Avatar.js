import { memo } from "react";
import { Avatar as PaperAvatar } from "react-native-paper";
import { useColors } from "../../hooks/useTheme";
import { getTintColor } from "../../utils/color";
import Icon from "./Icon";

const MIN_FONT_SIZE = 11;
const MIN_ICON_SIZE = 14;

/**
 * A circle with an `icon` or `initials`. It is tinted in an `intent` of the theme or in a signal's `color`, or
 * filled with a member's `fillColor`.
 */
const Avatar = ({ icon, initials, intent = "info", color, fillColor, diameter = 40 }) => {
  const colors = useColors();
  const tintColor = color ? getTintColor(color) : colors[`${intent}Fill`];
  const contentColor = fillColor ? colors.onPrimary : (color ?? colors[intent]);
  const circleProps = {
    "aria-hidden": true,
    size: diameter,
    color: contentColor,
    style: { backgroundColor: fillColor ?? tintColor },
  };

  if (icon) {
    const renderIcon = () => (
      <Icon name={icon} size={Math.max(MIN_ICON_SIZE, diameter / 2)} color={contentColor} />
    );
    return <PaperAvatar.Icon icon={renderIcon} {...circleProps} />;
  }
  return (
    <PaperAvatar.Text
      label={initials}
      maxFontSizeMultiplier={1}
      labelStyle={{
        fontSize: Math.max(MIN_FONT_SIZE, diameter * 0.4),
        // Paper divides its line height by the font scale, although the label does not scale.
        lineHeight: undefined,
        fontWeight: "700",
      }}
      {...circleProps}
    />
  );
};

export default memo(Avatar);
