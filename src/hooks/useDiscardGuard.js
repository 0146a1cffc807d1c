import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useConfirm } from "./useConfirm";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  message: "They haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before the screen is left, by any route, while `hasChanges`. `closeScreen` leaves without asking. */
export const useDiscardGuard = (hasChanges, onDiscard) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data: { action } }) => {
    if (!(await confirm(DISCARD_QUESTION))) return;
    onDiscard?.();
    navigation.dispatch(action);
  });

  // In an effect, so that the guard is lifted first, and a save that outlives its screen closes no other.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { isClosing, closeScreen: () => setIsClosing(true) };
};
