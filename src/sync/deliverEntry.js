import { SECOND_MS } from "../constants/durations";
import { ApiError } from "../services/httpClient";
import { updateCurrentMember } from "../services/memberService";
import { savePrefs } from "../services/prefsService";
import { createRequest, postTransition } from "../services/requestService";

/** Returns `response`. One without `fieldName` came from a proxy, so the entry has to be tried again. */
const checkResponse = (response, fieldName) => {
  if (!response?.[fieldName]) throw new ApiError({ message: `The response has no ${fieldName}` });
  return response;
};

/**
 * Makes an outbox entry's HTTP call and stores the response in the cache before the entry is removed, so
 * that the action's effect stays on the screen throughout, also across a restart.
 * With `isCancelled`, the server stores a send that it has not seen as cancelled, and alerts nobody.
 */
export const deliverEntry = async (entry, { httpClient, cacheUpdater, isCancelled }) => {
  const { clientId } = entry;
  const queuedSeconds = Math.max(0, cacheUpdater.getServerTime() - entry.queuedAt) / SECOND_MS;
  switch (entry.kind) {
    case "send": {
      const request = await createRequest(httpClient, {
        ...entry.draft,
        clientId,
        queuedSeconds,
        isCancelled,
      });
      await cacheUpdater.applyRequest(checkResponse(request, "clientId"));
      return request;
    }
    case "transition": {
      const body = { ...entry.payload, clientId, action: entry.action, queuedSeconds };
      const request = await postTransition(httpClient, entry.request.id, body);
      return cacheUpdater.applyRequest(checkResponse(request, "clientId"));
    }
    case "member": {
      const member = await updateCurrentMember(httpClient, { ...entry.changes, clientId, queuedSeconds });
      return cacheUpdater.applyMember(checkResponse(member, "displayName"));
    }
    case "prefs": {
      const prefs = await savePrefs(httpClient, entry.deviceId, entry.changes);
      return cacheUpdater.applyPrefs(checkResponse(prefs, "deviceId"));
    }
    default:
      throw new Error(`Unknown outbox entry kind: ${entry.kind}`);
  }
};
