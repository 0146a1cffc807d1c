import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { z } from "zod";
import { getTargetableMembers } from "../../domain/members";
import { useSession, useSessionState } from "../useSession";

const QUERY_KEY = ["setupProgress"];

const progressSchema = z.object({
  isOpen: z.boolean(),
  hasProviderAnswer: z.boolean(),
  hasTestedAlert: z.boolean(),
});

const isNewOffice = (directory) =>
  directory.rooms.length === 0 || getTargetableMembers(directory).length === 1;

/**
 * The steps of the setup checklist that the office's lists do not show, stored on this device. The checklist
 * opens for an admin of a new office, and stays until it is closed.
 */
export const useSetupProgress = () => {
  const { memberStorage, queryClient, store } = useSession();
  const isAdmin = useSessionState(({ member }) => member.role === "admin");
  const record = useMemo(() => memberStorage.createRecord("setupProgress", progressSchema), [memberStorage]);

  const loadProgress = async () => {
    const storedProgress = await record.load();
    if (storedProgress) return storedProgress;
    const isOpen = isNewOffice(store.getState().directory);
    const initialProgress = { isOpen, hasProviderAnswer: false, hasTestedAlert: false };
    if (isOpen) await record.save(initialProgress);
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

  return { ...progress, isOpen: isAdmin && Boolean(progress?.isOpen), updateProgress };
};
