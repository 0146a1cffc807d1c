import { useCallback } from "react";
import { formatCount } from "../utils/text";
import { useConfirm } from "./useConfirm";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

const DEFAULT_QUESTION = { title: "Sign out?", message: "This device will stop getting your signals." };

/** Returns a function that asks, warns of Pending actions, signs out, and resolves to whether it did. */
export const useSignOut = () => {
  const { client } = useRuntime();
  const session = useSession();
  const confirm = useConfirm();

  return useCallback(
    async ({ title, message } = DEFAULT_QUESTION) => {
      const pendingCount = session.store.getState().outboxEntries.length;
      const warning = `${formatCount(pendingCount, "action is", "actions are")} still Pending and will be lost.`;
      const isConfirmed = await confirm({
        title,
        message: pendingCount > 0 ? `${message} ${warning}` : message,
        confirmLabel: "Sign out",
        cancelLabel: "Stay signed in",
        isDestructive: true,
      });
      if (isConfirmed) await client.signOut();
      return isConfirmed;
    },
    [client, confirm, session],
  );
};
