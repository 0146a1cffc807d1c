import { useSession } from "../useSession";
import { useToast } from "../useToast";
import { useResultToast } from "./useResultToast";

/** Returns `handOverRequests(requests, target)`, which also shows the result in a toast. */
export const useHandOverRequests = () => {
  const session = useSession();
  const showToast = useToast();
  const showResultToast = useResultToast();

  return async (requests, target) => {
    const entryIds = await Promise.all(
      requests.map(({ clientId }) => session.handOverRequest(clientId, target)),
    );
    if (entryIds.length === 1) {
      await showResultToast(entryIds[0]);
      return;
    }
    const results = await Promise.all(entryIds.map(session.waitForResult));
    if (results.includes("rejected")) return;
    showToast({
      message: results.includes("pending")
        ? `Pending: ${requests.length} requests will be passed on when you’re online`
        : `Passed on ${requests.length} requests`,
    });
  };
};
