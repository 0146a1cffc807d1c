import { useTestAlert } from "../../hooks/alerts/useTestAlert";
import ActionButton from "../common/ActionButton";

const TestAlertButton = ({ deviceId, isDisabled }) => {
  const { sendTestAlert, isSending } = useTestAlert(deviceId);
  return (
    <ActionButton
      label="Send me a test alert"
      variant="outlined"
      isDisabled={isDisabled}
      isLoading={isSending}
      onPress={sendTestAlert}
    />
  );
};

export default TestAlertButton;
