import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import ErrorBanner from "../../components/common/ErrorBanner";
import TextField from "../../components/common/TextField";
import { getErrorMessage } from "../../domain/errorMessages";
import { parseServerAddress } from "../../domain/serverAddress";
import { useServerSelection } from "../../hooks/auth/useServerSelection";

const addressSchema = z.object({
  address: z.string().refine(parseServerAddress, "Enter a web address, such as clinic.example.com"),
});

const ServerAddressScreen = ({ navigation, route }) => {
  const { selectServer, isChecking, error, clearError } = useServerSelection(route.params?.nextRoute);
  const form = useForm({ defaultValues: { address: "" }, resolver: zodResolver(addressSchema) });
  const submitForm = form.handleSubmit(
    ({ address }) => selectServer(parseServerAddress(address)),
    clearError,
  );

  return (
    <AuthLayout
      title="Find your office"
      message="Enter the address where your office runs Roomcue. A teammate has it in Settings, under About."
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="address"
        label="Roomcue address"
        hint="Such as clinic.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={error && getErrorMessage(error)} />
      <ActionButton label="Continue" isLoading={isChecking} onPress={submitForm} />
    </AuthLayout>
  );
};

export default ServerAddressScreen;
