import { memo } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import { useColors } from "../../hooks/useTheme";

const Logo = ({ size }) => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M6 58H56M14 58V21a9 9 0 0 1 9-9H34M48 31V58"
        fill="none"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={37} cy={39} r={3.2} fill={colors.primary} />
      <Circle cx={50} cy={13} r={9.5} fill={colors.logoAccent} />
    </Svg>
  );
};

export default memo(Logo);
