import { createContext, useContext } from "react";

export const ToastContext = createContext(null);

/** @returns {(toast: { message: string, action?: { label: string, onPress: () => void } }) => void} */
export const useToast = () => useContext(ToastContext);
