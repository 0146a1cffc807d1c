import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useIsOffline } from "../../hooks/useConnection";
import ActionButton from "../common/ActionButton";
import ErrorBanner from "../common/ErrorBanner";
import FooterNote from "../common/FooterNote";
import ScreenLayout from "./ScreenLayout";

/** The screen of a `form` from `useEditForm` or `useListForm`. Without `submitLabel` it has no footer. */
const FormLayout = ({ form: { control, isSaving, submitForm }, submitLabel, ...layoutProps }) => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { errors } = useFormState({ control });

  const footer = submitLabel && (
    <>
      {isOffline ? (
        <FooterNote>You can save when you’re back online. What you typed stays here.</FooterNote>
      ) : (
        <ErrorBanner message={errors.root?.message} />
      )}
      <ActionButton label={submitLabel} isDisabled={isOffline} isLoading={isSaving} onPress={submitForm} />
    </>
  );

  return <ScreenLayout onBack={navigation.goBack} footer={footer} {...layoutProps} />;
};

export default FormLayout;
