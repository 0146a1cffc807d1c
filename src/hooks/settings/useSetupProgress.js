import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { z } from "zod";
import { getTargetableMembers } from "../../domain/members";
import { useSession, useSessionState } from "../useSession";

const QUERY_KEY = ["setupProgress"];

const progressSchema = z.object({
  isVisible: z.boolean(),
  hasProviderAnswer: z.boolean(),
  hasTestedAlert: z.boolean(),
});

const PROGRESS_MIGRATIONS = [({ isOpen, ...progress }) => ({ ...progress, isVisible: isOpen })];

const isNewOffice = (directory) =>
  directory.rooms.length === 0 || getTargetableMembers(directory).length === 1;

/**
 * The steps of the setup checklist that the office's lists do not show, stored on this device. The checklist
 * is visible to an admin of a new office, until they hide it.
 */
export const useSetupProgress = () => {
  const { memberStorage, queryClient, store } = useSession();
  const isAdmin = useSessionState(({ member }) => member.role === "admin");
  const record = useMemo(
    () => memberStorage.createRecord("setupProgress", progressSchema, PROGRESS_MIGRATIONS),
    [memberStorage],
  );

  const loadProgress = async () => {
    const storedProgress = await record.load();
    if (storedProgress) return storedProgress;
    const isVisible = isNewOffice(store.getState().directory);
    const initialProgress = { isVisible, hasProviderAnswer: false, hasTestedAlert: false };
    if (isVisible) await record.save(initialProgress);
    return initialProgress;
  };

  const { data: progress } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: loadProgress,
    enabled: isAdmin,
    staleTime: Infinity,
  });

  const updateProgress = useCallback(
    (changes) =>
      record.save(
        queryClient.setQueryData(QUERY_KEY, (previousProgress) => ({ ...previousProgress, ...changes })),
      ),
    [queryClient, record],
  );

  return { ...progress, isVisible: isAdmin && Boolean(progress?.isVisible), updateProgress };
};
