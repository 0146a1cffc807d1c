import { createContext, useContext } from "react";

/** @typedef {{ message: string, detail?: string, action?: { label: string, onPress: () => void } }} ToastContent */

export const ToastContext = createContext(null);

/**
 * Returns `showToast(content)`, which replaces the current toast. `content` is a `ToastContent`, null for no
 * toast, or a selector of either from the `SessionState`, which keeps a visible toast up to date.
 */
export const useToast = () => useContext(ToastContext);

export const VisibleToastContext = createContext(null);

/** @returns {(ToastContent & { id: string, onDismiss: () => void }) | null} */
export const useVisibleToast = () => useContext(VisibleToastContext);
