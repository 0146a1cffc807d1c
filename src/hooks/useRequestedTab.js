import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

/** Closes the screens above the tabs, which may first ask about unsaved text, and then selects `tabName`. */
export const navigateToTab = (navigation, tabName) =>
  navigation.dispatch(StackActions.popTo("Queue", { requestedTabName: tabName }));

/**
 * Selects the tab that `navigateToTab` requested, in a separate state change. In a single change, the tab would
 * replace the previous tab's entry in the browser's history, and Back could leave the app.
 */
export const useRequestedTab = () => {
  const navigation = useNavigation();
  const requestedTabName = useRoute().params?.requestedTabName;

  useEffect(() => {
    if (!requestedTabName) return;
    const timeoutId = setTimeout(() => navigation.replaceParams({ screen: requestedTabName }));
    return () => clearTimeout(timeoutId);
  }, [navigation, requestedTabName]);
};
