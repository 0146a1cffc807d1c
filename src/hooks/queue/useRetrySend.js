import { useNavigation } from "@react-navigation/native";
import { getTargetMembers } from "../../domain/targets";
import { useSession } from "../useSession";
import { useResultToast } from "./useResultToast";

const isInUse = (item) => item !== undefined && !item.archived;

const isSendable = (draft, directory) =>
  isInUse(directory.signalsById[draft.signalTypeId]) &&
  isInUse(directory.roomsById[draft.roomId]) &&
  getTargetMembers(draft, directory).length > 0;

/** Returns `retrySend(rejectedSend)`. It shows Send when the draft's signal, room or target has to be replaced. */
export const useRetrySend = () => {
  const navigation = useNavigation();
  const session = useSession();
  const showResultToast = useResultToast();

  return async ({ clientId, draft }) => {
    if (!isSendable(draft, session.store.getState().directory)) {
      navigation.navigate("Send", { initialDraft: draft, rejectedClientId: clientId });
      return;
    }
    const entryId = await session.retrySend(clientId);
    if (entryId !== null) await showResultToast(entryId);
  };
};
