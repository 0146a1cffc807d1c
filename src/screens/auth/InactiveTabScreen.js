import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import { useRuntime } from "../../hooks/useRuntime";

/** Shown in a browser tab that does not hold the instance lock. */
const InactiveTabScreen = ({ lockStatus }) => {
  const { instanceLock } = useRuntime().adapters;
  return (
    <AuthLayout>
      {lockStatus === "waiting" ? (
        <>
          <EmptyState
            icon="browsers"
            title="Already open in another tab"
            message="Roomcue runs in one tab or window at a time, so that nothing is sent or sounded twice."
          />
          <ActionButton label="Use here" onPress={instanceLock.steal} />
        </>
      ) : (
        <EmptyState
          icon="lock-open"
          intent="warning"
          title="Roomcue can’t run here"
          message="Use an address that starts with https://, and let this site store data. Your office manager has the address."
        />
      )}
    </AuthLayout>
  );
};

export default InactiveTabScreen;
