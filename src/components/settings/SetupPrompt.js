import { useNavigation } from "@react-navigation/native";
import { useSetupProgress } from "../../hooks/settings/useSetupProgress";
import ActionButton from "../common/ActionButton";

/** A button that navigates to the setup checklist. Renders nothing except for a new office's admin. */
const SetupPrompt = () => {
  const navigation = useNavigation();
  if (!useSetupProgress().isVisible) return null;
  return (
    <ActionButton label="Set up your office" icon="list" onPress={() => navigation.navigate("Settings")} />
  );
};

export default SetupPrompt;
