import { appendPendingWarning } from "../../domain/pendingActions";
import { createPairingCode, pairDevice } from "../../services/pairingService";
import { useRuntime } from "../useRuntime";
import { useServerAction } from "../useServerAction";
import { useSessionState } from "../useSession";

/** Returns a function that requests confirmation, and then replaces the admin's session on this device with the room's. */
export const useRoomComputer = () => {
  const { client } = useRuntime();
  const outboxEntries = useSessionState((state) => state.outboxEntries);
  const { runAction } = useServerAction();

  // Unlike `POST /rooms/{id}/computer`, pairing leaves the admin signed in if its response is lost.
  const pairAsComputer = async (httpClient, roomId) => {
    const { code } = await createPairingCode(httpClient, { roomId });
    await client.replaceSession((deviceIds) => pairDevice(httpClient, { code, ...deviceIds }));
  };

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
      callServer: (httpClient) => pairAsComputer(httpClient, room.id),
    });
};
