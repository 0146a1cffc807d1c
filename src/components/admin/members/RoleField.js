import { View } from "react-native";
import { formatRole } from "../../../domain/members";
import ListSection from "../../common/ListSection";
import OptionRow from "../../common/OptionRow";
import ChoiceField from "../ChoiceField";

export const ROLE_DESCRIPTIONS = {
  staff: "Sends and answers signals",
  provider: "Gets Next available signals",
  admin: "Also manages the office",
};

const renderRoles = ({ label, value, onValueChange }) => (
  <View role="radiogroup" aria-label={label}>
    <ListSection>
      {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
        <OptionRow
          key={role}
          title={formatRole({ role })}
          subtitle={description}
          isSelected={role === value}
          onPress={() => onValueChange(role)}
        />
      ))}
    </ListSection>
  </View>
);

const RoleField = ({ control }) => (
  <ChoiceField control={control} name="role" label="Role" renderControl={renderRoles} />
);

export default RoleField;
