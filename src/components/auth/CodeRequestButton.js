import { useFormState } from "react-hook-form";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../common/ErrorNotice";

const CodeRequestButton = ({ control, onPress }) => {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <ErrorNotice message={errors.root?.message} />
      <ActionButton label="Email me a code" isLoading={isSubmitting} onPress={onPress} />
    </>
  );
};

export default CodeRequestButton;
