import ItemActions from "../../components/admin/ItemActions";
import ItemBanner from "../../components/admin/ItemBanner";
import CustomSignalFields from "../../components/admin/signals/CustomSignalFields";
import SignalPreview from "../../components/admin/signals/SignalPreview";
import Banner from "../../components/common/Banner";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import { useSignalForm } from "../../hooks/admin/useSignalForm";

const SignalFormScreen = ({ route }) => {
  const signalId = route.params?.signalId;
  const form = useSignalForm(signalId);
  const isBuiltIn = Boolean(form.item?.builtIn);

  return (
    <FormLayout title={signalId ? "Edit signal" : "New signal"} form={form} submitLabel="Save">
      <ItemBanner form={form} typeLabel="signal" />
      <SignalPreview draft={form.draft} />
      {!isBuiltIn && <CustomSignalFields form={form} isNew={!signalId} />}
      <TextField
        control={form.control}
        name="lateAfterMinutes"
        label="Late after (minutes)"
        hint="A Waiting card turns amber halfway, and then red"
        inputMode="numeric"
        selectTextOnFocus
      />
      {isBuiltIn ? (
        <Banner
          isInline
          intent="neutral"
          icon="lock-closed"
          message="This signal is built in, so the rest of it can’t be changed."
        />
      ) : (
        <ItemActions form={form} typeLabel="signal" />
      )}
    </FormLayout>
  );
};

export default SignalFormScreen;
