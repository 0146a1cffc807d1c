import { useState } from "react";
import { StyleSheet } from "react-native";
import AuthLayout from "../../components/auth/AuthLayout";
import CodeInput from "../../components/auth/CodeInput";
import InvalidLinkNotice from "../../components/auth/InvalidLinkNotice";
import ActionButton from "../../components/common/ActionButton";
import ErrorNotice from "../../components/common/ErrorNotice";
import ThemedText from "../../components/common/ThemedText";
import { SECOND_MS } from "../../constants/durations";
import { CODE_LENGTH } from "../../constants/limits";
import { getErrorMessage } from "../../domain/errorMessages";
import { useCountdown } from "../../hooks/auth/useCountdown";
import { useCodeVerification } from "../../hooks/auth/useEmailCode";
import { formatWaitTime } from "../../utils/time";

const RESEND_DELAY_MS = 30 * SECOND_MS;

const CodeEntryScreen = ({ navigation, route }) => {
  const { identity } = route.params;
  const [code, setCode] = useState("");
  const { verification, resend } = useCodeVerification(identity);
  const countdown = useCountdown(RESEND_DELAY_MS);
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
    resend.mutate(undefined, { onSuccess: countdown.restart });
  };

  if (error?.code === "invite_invalid") return <InvalidLinkNotice />;

  return (
    <AuthLayout
      title="Check your email"
      message={
        identity.token
          ? `We sent a 6-digit code to ${identity.email}`
          : `If ${identity.email} has joined an office, we sent it a 6-digit code`
      }
      onBack={navigation.goBack}
    >
      <CodeInput
        code={code}
        hasError={verification.isError && code === ""}
        onCodeChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      <ErrorNotice message={error && getErrorMessage(error)} />
      <ActionButton
        label="Continue"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      {countdown.remainingMs > 0 ? (
        <ThemedText color="mutedText" style={styles.countdown}>
          Send a new code in {formatWaitTime(countdown.remainingMs)}
        </ThemedText>
      ) : (
        <ActionButton
          label="Send a new code"
          variant="text"
          isLoading={resend.isPending}
          onPress={resendCode}
        />
      )}
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: 4, textAlign: "center", fontVariant: ["tabular-nums"] },
});

export default CodeEntryScreen;
