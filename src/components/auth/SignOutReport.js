import { getErrorMessage } from "../../domain/errorMessages";
import { useSignInState } from "../../hooks/auth/useSignInState";
import { useRuntime } from "../../hooks/useRuntime";
import Banner from "../common/Banner";

const formatUnsentActions = ({ unsentActions, isOutboxKept }) => {
  const heading = isOutboxKept
    ? "Not sent until you sign in again:"
    : "Not sent, so tell your team yourself:";
  return [heading, ...unsentActions.map((description) => `• ${description}`)].join("\n");
};

/** Says why the last session ended, and which of its actions were still Pending. */
const SignOutReport = () => {
  const { signInState } = useRuntime().client;
  const report = useSignInState((state) => state.signOutReport);
  if (!report) return null;

  return (
    <>
      <Banner
        isInline
        icon="log-out"
        message={getErrorMessage({ code: report.reason })}
        actionLabel="OK"
        onActionPress={() => signInState.update({ signOutReport: null })}
      />
      {report.unsentActions.length > 0 && (
        <Banner isInline intent="error" icon="alert-circle" message={formatUnsentActions(report)} />
      )}
    </>
  );
};

export default SignOutReport;
