import { getAllowedActions } from "../../domain/requestActions";
import { getRequestLabels } from "../../domain/requestLabels";
import { getWaitingRequests } from "../../domain/requestRules";
import { useSessionState } from "../useSession";

/** Returns undefined when this device does not have the request. */
export const useRequest = (requestClientId) =>
  useSessionState(({ requests }) => requests.find(({ clientId }) => clientId === requestClientId));

export const useRequestLabels = (request) =>
  useSessionState(({ directory, member }) => getRequestLabels(request, directory, member.id));

export const useAllowedActions = (request) =>
  useSessionState(({ member }) => getAllowedActions(request, member));

export const useWaitingCount = () =>
  useSessionState(({ openRequests, member }) => getWaitingRequests(openRequests, member.id).length);

export const useOwnRequests = () =>
  useSessionState(({ requests, member }) => requests.filter(({ senderId }) => senderId === member.id));
