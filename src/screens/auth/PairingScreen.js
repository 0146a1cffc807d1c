import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import AndroidAppOffer from "../../components/auth/AndroidAppOffer";
import AppleDeviceBanner from "../../components/auth/AppleDeviceBanner";
import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import ErrorBanner from "../../components/common/ErrorBanner";
import TextField from "../../components/common/TextField";
import { maxFontScale } from "../../constants/theme";
import { pairingCodeSchema } from "../../domain/codes";
import { getErrorMessage } from "../../domain/errorMessages";
import { findSignInLink } from "../../domain/signInLinks";
import { usePairing } from "../../hooks/auth/usePairing";
import { useSignInRoutes } from "../../hooks/auth/useSignInRoutes";
import { useSignInState } from "../../hooks/auth/useSignInState";

const pairingSchema = z.object({ code: pairingCodeSchema });

const PairingScreen = ({ navigation, route }) => {
  const link = route.params?.link;
  const { getLinkRoute } = useSignInRoutes();
  const pairing = usePairing(useSignInState((state) => state.serverUrl));
  const form = useForm({ defaultValues: { code: link?.secret ?? "" }, resolver: zodResolver(pairingSchema) });
  const submitCode = form.handleSubmit(({ code }) => pairing.mutate(code), pairing.reset);

  const submitForm = () => {
    const pastedLink = findSignInLink(form.getValues("code"));
    if (pastedLink) {
      const { name, params } = getLinkRoute(pastedLink);
      navigation.replace(name, params);
    } else {
      submitCode();
    }
  };

  return (
    <AuthLayout
      title="Pair this device"
      message={
        link
          ? "Your link has filled in the code."
          : "An admin can show you a code under Members, or under Rooms for a room’s computer."
      }
      onBack={navigation.goBack}
    >
      {link && <AndroidAppOffer link={link} />}
      {link && <AppleDeviceBanner />}
      <TextField
        control={form.control}
        name="code"
        label="Pairing code"
        placeholder="XXXX-XXXX-XXXX"
        autoFocus={!link}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.code}
      />
      <ErrorBanner message={pairing.error && getErrorMessage(pairing.error)} />
      <ActionButton label="Continue" isLoading={pairing.isPending} onPress={submitForm} />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  code: { fontSize: 20, fontWeight: "700", letterSpacing: 1, textAlign: "center" },
});

export default PairingScreen;
