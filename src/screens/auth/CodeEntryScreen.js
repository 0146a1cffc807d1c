import { useState } from "react";
import { StyleSheet } from "react-native";
import AuthLayout from "../../components/auth/AuthLayout";
import CodeInput from "../../components/auth/CodeInput";
import LinkError from "../../components/auth/LinkError";
import MissingEmailHelp from "../../components/auth/MissingEmailHelp";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import ErrorBanner from "../../components/common/ErrorBanner";
import ThemedText from "../../components/common/ThemedText";
import { SECOND_MS } from "../../constants/durations";
import { CODE_LENGTH } from "../../constants/limits";
import { getErrorMessage } from "../../domain/errorMessages";
import { useCountdown } from "../../hooks/auth/useCountdown";
import { useCodeVerification } from "../../hooks/auth/useEmailCode";
import { formatWaitTime } from "../../utils/time";

const RESEND_DELAY_MS = 30 * SECOND_MS;

const formatInstruction = ({ identity: { email, token }, exceededLimit }) => {
  if (exceededLimit) return `Enter the last code that reached ${email}. A code lasts 10 minutes.`;
  // Neither text says "sent": the server also responds with 202 when the email is unconfirmed.
  return token
    ? `Look for a 6-digit code at ${email}.`
    : `If ${email} has joined an office, look for a 6-digit code there.`;
};

const CodeEntryScreen = ({ navigation, route }) => {
  const codeRequest = route.params;
  const [code, setCode] = useState("");
  const { verification, resend } = useCodeVerification(codeRequest);
  const resendDelayMs = useCountdown(codeRequest.requestedAt, RESEND_DELAY_MS);
  const error = verification.error ?? resend.error;

  const submitCode = (enteredCode) => {
    if (enteredCode.length < CODE_LENGTH || verification.isPending) return;
    resend.reset();
    // A wrong code is cleared, so that the right one can be pasted; after a network error it stays.
    verification.mutate(enteredCode, { onError: ({ isRetryable }) => !isRetryable && setCode("") });
  };

  const changeCode = (newCode) => {
    if (newCode === code) return;
    setCode(newCode);
    submitCode(newCode);
  };

  const resendCode = () => {
    verification.reset();
    setCode("");
    resend.mutate(undefined, { onSuccess: (newCodeRequest) => navigation.setParams(newCodeRequest) });
  };

  if (error?.code === "invite_invalid") return <LinkError error={error} />;

  return (
    <AuthLayout title="Check your email" message={formatInstruction(codeRequest)} onBack={navigation.goBack}>
      {codeRequest.exceededLimit && (
        <Banner
          isInline
          icon="warning"
          message={getErrorMessage({ code: "code_limit", details: { limit: codeRequest.exceededLimit } })}
        />
      )}
      <CodeInput
        code={code}
        hasError={verification.isError && code === ""}
        onCodeChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      <ErrorBanner message={error && getErrorMessage(error)} />
      <ActionButton
        label="Continue"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      {resendDelayMs > 0 ? (
        <ThemedText color="mutedText" style={styles.countdown}>
          Send a new code in {formatWaitTime(resendDelayMs)}
        </ThemedText>
      ) : (
        <ActionButton
          label="Send a new code"
          variant="text"
          isLoading={resend.isPending}
          onPress={resendCode}
        />
      )}
      <MissingEmailHelp isActivation={Boolean(codeRequest.identity.token)} />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: 4, textAlign: "center", fontVariant: ["tabular-nums"] },
});

export default CodeEntryScreen;
