import { useNavigation } from "@react-navigation/native";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import ScreenLayout from "../layouts/ScreenLayout";

/** Replaces the screen `title` when its request is no longer in the state that the screen needs. */
const EndedRequestLayout = ({
  title,
  heading = "No longer in the queue",
  message = "This request has ended.",
}) => {
  const navigation = useNavigation();
  return (
    <ScreenLayout title={title} onBack={navigation.goBack}>
      <EmptyState icon="checkmark-done" title={heading} message={message}>
        <ActionButton label="Back to the queue" variant="outlined" onPress={navigation.popToTop} />
      </EmptyState>
    </ScreenLayout>
  );
};

export default EndedRequestLayout;
