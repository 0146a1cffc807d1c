import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { ClockContext, useClockStore } from "../../hooks/useServerTime";
import { SessionContext } from "../../hooks/useSession";
import ConfirmProvider from "./ConfirmProvider";
import ToastProvider from "./ToastProvider";

const SessionProviders = ({ session, children }) => {
  const clockStore = useClockStore(session);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") session.reconnect();
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <ClockContext value={clockStore}>
        <QueryClientProvider client={session.queryClient}>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </QueryClientProvider>
      </ClockContext>
    </SessionContext>
  );
};

export default SessionProviders;
