import AuthLayout from "../components/auth/AuthLayout";
import ActionButton from "../components/common/ActionButton";
import EmptyState from "../components/common/EmptyState";

/** Replaces the app after a render error. Sync and alerts run outside React, so they continue. */
const ErrorScreen = ({ resetErrorBoundary }) => (
  <AuthLayout>
    <EmptyState
      icon="construct"
      intent="warning"
      title="This screen couldn’t be shown"
      message="Your alerts still work, and nothing that you sent or answered is lost. If it happens again, tell your office manager."
    />
    <ActionButton label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />
  </AuthLayout>
);

export default ErrorScreen;
