import { useSession } from "../useSession";
import { useToast } from "../useToast";
import { useResultToast } from "./useResultToast";

/** Returns `handOverRequests(requests, target)`, which first returns each Acknowledged request to the queue. */
export const useHandOverRequests = () => {
  const session = useSession();
  const showToast = useToast();
  const showResultToast = useResultToast();

  const enqueueHandover = async ({ clientId, status }, target) => {
    if (status === "acknowledged") await session.transitionRequest(clientId, "release");
    return session.transitionRequest(clientId, "reassign", { payload: target });
  };

  return async (requests, target) => {
    const entryIds = await Promise.all(requests.map((request) => enqueueHandover(request, target)));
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
