import { useNavigation } from "@react-navigation/native";
import ActionButton from "../components/common/ActionButton";
import EmptyState from "../components/common/EmptyState";
import ScreenLayout from "../components/layouts/ScreenLayout";

/** For an address that names no screen, or an item that is unknown or forbidden. */
const NotFoundScreen = () => {
  const navigation = useNavigation();
  return (
    <ScreenLayout title="Not found" onBack={navigation.goBack}>
      <EmptyState
        icon="compass"
        title="Nothing at this address"
        message="What was here may have been removed, or it isn’t available to this account."
      >
        <ActionButton label="Go back" variant="outlined" onPress={navigation.goBack} />
      </EmptyState>
    </ScreenLayout>
  );
};

export default NotFoundScreen;
