import { SECOND_MS } from "../constants/durations";
import { ApiError } from "../services/httpClient";
import { updateCurrentMember } from "../services/memberService";
import { savePrefs } from "../services/prefsService";
import { createRequest, postTransition } from "../services/requestService";

/** Returns `reply`. One that lacks `fieldName` is a proxy's own, so the entry has to be tried again. */
const checkReply = (reply, fieldName) => {
  if (!reply?.[fieldName]) throw new ApiError({ message: `The reply has no ${fieldName}` });
  return reply;
};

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
      await cacheUpdater.applyRequest(checkReply(request, "clientId"));
      return request;
    }
    case "transition": {
      const request = await postTransition(httpClient, entry.request.id, entry);
      return cacheUpdater.applyRequest(checkReply(request, "clientId"));
    }
    case "member": {
      const member = await updateCurrentMember(httpClient, entry.changes);
      return cacheUpdater.applyMember(checkReply(member, "displayName"));
    }
    case "prefs": {
      const prefs = await savePrefs(httpClient, entry.deviceId, entry.changes);
      return cacheUpdater.applyPrefs(checkReply(prefs, "deviceId"));
    }
    default:
      throw new Error(`Unknown outbox entry kind: ${entry.kind}`);
  }
};
