import { isListedInRoom } from "../domain/requestRules";
import { useLatch } from "../hooks/useLatch";
import { useSessionState } from "../hooks/useSession";
import NotFoundScreen from "../screens/NotFoundScreen";

const includesId = (items, itemId) => items.some(({ id }) => id === itemId);

/** By route parameter: whether this device may show the item that it names. */
const ITEM_CHECKS = {
  memberId: (memberId, { directory }) => includesId(directory.members, memberId),
  groupId: (groupId, { directory }) => includesId(directory.groups, groupId),
  roomId: (roomId, { directory }) => includesId(directory.rooms, roomId),
  signalId: (signalId, { directory }) => includesId(directory.signals, signalId),
  // A member's request screens have their own state for a request that has left the queue.
  clientId: (clientId, { member, requests }) =>
    !member.roomId ||
    requests.some(
      (request) => request.clientId === clientId && isListedInRoom(request, member.roomId, member),
    ),
};

const canShowItems = (params, state) =>
  Object.entries(ITEM_CHECKS).every(
    ([name, canShowItem]) => !params?.[name] || canShowItem(params[name], state),
  );

/**
 * Replaces a screen whose `params` name an unknown or forbidden item, as a typed address can. A screen that has
 * been shown stays mounted, because it handles the later removal of its item itself.
 */
const ItemGate = ({ params, children }) => {
  const isAllowed = useSessionState((state) => canShowItems(params, state));
  const wasAllowed = useLatch(isAllowed);
  return wasAllowed ? children : <NotFoundScreen />;
};

export default ItemGate;
