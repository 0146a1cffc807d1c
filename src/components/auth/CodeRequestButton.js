import { useFormState } from "react-hook-form";
import ActionButton from "../common/ActionButton";
import ErrorBanner from "../common/ErrorBanner";

const CodeRequestButton = ({ control, onPress }) => {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <ErrorBanner message={errors.root?.message} />
      <ActionButton label="Email me a code" isLoading={isSubmitting} onPress={onPress} />
    </>
  );
};

export default CodeRequestButton;
