import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves to whether the member confirmed.
 * @returns {(confirmation: { title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean }) => Promise<boolean>}
 */
export const useConfirm = () => useContext(ConfirmContext);
