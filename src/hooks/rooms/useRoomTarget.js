import { useMemo } from "react";
import useLatestCallback from "use-latest-callback";
import { z } from "zod";
import {
  NEXT_AVAILABLE_TARGET,
  createPersonTarget,
  getTargetId,
  getTargetMembers,
} from "../../domain/targets";
import { useOfficeDate } from "../useOfficeDate";
import { useSessionState } from "../useSession";
import { useStoredState } from "../useStoredState";

const ROOM_TARGETS_RECORD = {
  name: "roomTargets",
  schema: z.object({ date: z.string(), targetIdsByRoomId: z.record(z.string(), z.string()) }),
  defaultValue: { date: "", targetIdsByRoomId: {} },
};

/**
 * The `targets` that the screen of the room `roomId` offers, and the one that this device selected there today.
 * `selectedTarget` is null until the stored selection is loaded.
 */
export const useRoomTarget = (roomId) => {
  const today = useOfficeDate();
  const [record, setRecord] = useStoredState(ROOM_TARGETS_RECORD);
  const providerIds = useSessionState(({ directory, member }) =>
    getTargetMembers(NEXT_AVAILABLE_TARGET, directory)
      .map(({ id }) => id)
      .filter((id) => id !== member.id),
  );

  const targets = useMemo(
    () => [...providerIds.map(createPersonTarget), NEXT_AVAILABLE_TARGET],
    [providerIds],
  );
  const targetIdsByRoomId = record?.date === today ? record.targetIdsByRoomId : {};
  const storedTarget = targets.find((target) => getTargetId(target) === targetIdsByRoomId[roomId]);

  const selectTarget = useLatestCallback((target) =>
    setRecord({ date: today, targetIdsByRoomId: { ...targetIdsByRoomId, [roomId]: getTargetId(target) } }),
  );

  return { targets, selectedTarget: record ? (storedTarget ?? NEXT_AVAILABLE_TARGET) : null, selectTarget };
};
