import { SECOND_MS } from "../constants/durations";
import { updateCurrentMember } from "../services/memberService";
import { savePrefs } from "../services/prefsService";
import { createRequest, postTransition } from "../services/requestService";

/**
 * Makes an outbox entry's HTTP call and stores the reply, before the entry leaves the outbox: the
 * action's effect is then on the screen without a gap, also across a restart.
 */
export const deliverEntry = async (entry, { httpClient, cacheUpdater }) => {
  switch (entry.kind) {
    case "send": {
      const queuedSeconds = Math.max(0, cacheUpdater.getServerTime() - entry.queuedAt) / SECOND_MS;
      const request = await createRequest(httpClient, {
        ...entry.draft,
        clientId: entry.clientId,
        queuedSeconds,
      });
      await cacheUpdater.applyRequest(request);
      return request;
    }
    case "transition":
      return cacheUpdater.applyRequest(await postTransition(httpClient, entry.request.id, entry));
    case "member":
      return cacheUpdater.applyMember(await updateCurrentMember(httpClient, entry.changes));
    case "prefs":
      return cacheUpdater.applyPrefs(await savePrefs(httpClient, entry.deviceId, entry.changes));
    default:
      throw new Error(`Unknown outbox entry kind: ${entry.kind}`);
  }
};
