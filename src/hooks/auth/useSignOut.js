import { appendPendingWarning } from "../../domain/pendingActions";
import { useConfirm } from "../useConfirm";
import { useRuntime } from "../useRuntime";
import { useSession } from "../useSession";

/** Returns a function that asks for confirmation, warns of Pending actions, and signs out. */
export const useSignOut = () => {
  const { client } = useRuntime();
  const session = useSession();
  const confirmAction = useConfirm();

  return async () => {
    const { member, outboxEntries } = session.store.getState();
    const message = member?.roomId
      ? "Nobody can send signals from this computer until an admin pairs it again."
      : "This device will stop getting your signals.";
    const isConfirmed = await confirmAction({
      title: "Sign out?",
      message: appendPendingWarning(message, outboxEntries),
      confirmLabel: "Sign out",
      cancelLabel: "Stay signed in",
      isDestructive: true,
    });
    if (isConfirmed) await client.signOut();
  };
};
