import { useNavigation } from "@react-navigation/native";
import { isAddressedOnlyTo } from "../../domain/handover";
import { useSession } from "../useSession";
import { useTransitionRequest } from "./useTransitionRequest";

/** Returns `startAction(request, action)`, which performs the action or shows the screen that it needs. */
export const useRequestAction = () => {
  const navigation = useNavigation();
  const { memberId } = useSession();
  const transitionRequest = useTransitionRequest();

  return (request, action) => {
    const { clientId } = request;
    if (action === "reassign") {
      navigation.navigate("Handover", { clientId });
      return;
    }
    transitionRequest(request, action);
    if (action === "release" && isAddressedOnlyTo(request, memberId)) {
      navigation.navigate("HandoverQuestion", { clientId });
    }
  };
};
