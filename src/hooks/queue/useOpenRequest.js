import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns a stable function that opens a request's detail screen. */
export const useOpenRequest = () => {
  const navigation = useNavigation();
  return useCallback(({ clientId }) => navigation.navigate("RequestDetail", { clientId }), [navigation]);
};
