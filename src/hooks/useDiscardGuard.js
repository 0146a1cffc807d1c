import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useUnloadWarning } from "./browser/useUnloadWarning";
import { useConfirm } from "./useConfirm";

const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "They haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Requests confirmation before the screen is left, by any route, while `hasChanges`. `closeScreen` skips it. */
export const useDiscardGuard = (hasChanges, onDiscard) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  useUnloadWarning(hasChanges && !isClosing);
  usePreventRemove(hasChanges && !isClosing, async ({ data: { action } }) => {
    if (!(await confirmAction(DISCARD_CONFIRMATION))) return;
    onDiscard?.();
    navigation.dispatch(action);
  });

  // An effect, so that `goBack` is called after `usePreventRemove` is disabled, and never after unmount.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { isClosing, closeScreen: () => setIsClosing(true) };
};
