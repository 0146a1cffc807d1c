import { useColors } from "../../hooks/useTheme";
import Icon from "./Icon";
import ListRow from "./ListRow";

/** A `ListRow` that is one choice of several; pass the role "checkbox" where many can be selected. */
const OptionRow = ({ isSelected, role = "radio", trailing, style, ...rowProps }) => {
  const colors = useColors();
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      style={[style, isSelected && { backgroundColor: colors.surfaceSelected }]}
      trailing={
        <>
          {trailing}
          {isSelected && <Icon name="checkmark-circle" size={24} color="info" />}
          {!isSelected && role === "checkbox" && <Icon name="ellipse-outline" size={24} color="outline" />}
        </>
      }
      {...rowProps}
    />
  );
};

export default OptionRow;
