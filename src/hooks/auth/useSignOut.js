import { useCallback } from "react";
import { appendPendingWarning } from "../../domain/pendingActions";
import { useConfirm } from "../useConfirm";
import { useRuntime } from "../useRuntime";
import { useSession } from "../useSession";

const DEFAULT_CONFIRMATION = { title: "Sign out?", message: "This device will stop getting your signals." };

/** Returns a function that requests confirmation, warns of Pending actions, signs out, and resolves to whether it did. */
export const useSignOut = () => {
  const { client } = useRuntime();
  const session = useSession();
  const confirmAction = useConfirm();

  return useCallback(
    async ({ title, message } = DEFAULT_CONFIRMATION) => {
      const isConfirmed = await confirmAction({
        title,
        message: appendPendingWarning(message, session.store.getState().outboxEntries),
        confirmLabel: "Sign out",
        cancelLabel: "Stay signed in",
        isDestructive: true,
      });
      if (isConfirmed) await client.signOut();
      return isConfirmed;
    },
    [client, confirmAction, session],
  );
};
