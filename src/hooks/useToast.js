import { createContext, useContext } from "react";

/** @typedef {{ message: string, detail?: string, action?: { label: string, onPress: () => void } }} ToastContent */

export const ToastContext = createContext(null);

/** @returns {(content: ToastContent | null) => void} Replaces the current toast. Null removes it. */
export const useToast = () => useContext(ToastContext);

export const VisibleToastContext = createContext(null);

/** @returns {(ToastContent & { id: string, onDismiss: () => void }) | null} */
export const useVisibleToast = () => useContext(VisibleToastContext);
