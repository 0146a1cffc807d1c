import { appendPendingWarning } from "../../domain/pendingActions";
import { createRoomSession } from "../../services/roomService";
import { useRuntime } from "../useRuntime";
import { useServerAction } from "../useServerAction";
import { useSessionState } from "../useSession";

/** Returns a function that requests confirmation, and then replaces the admin's session on this device with the room's. */
export const useRoomComputer = () => {
  const { client } = useRuntime();
  const outboxEntries = useSessionState((state) => state.outboxEntries);
  const { runAction } = useServerAction();

  return (room) =>
    runAction({
      confirmation: {
        title: `Use this device for ${room.name}?`,
        message: appendPendingWarning(
          `You’ll be signed out here, and anyone at this device can send signals as ${room.name}.`,
          outboxEntries,
        ),
        confirmLabel: "Use for this room",
      },
      callServer: (httpClient) => client.replaceSession(() => createRoomSession(httpClient, room.id)),
    });
};
