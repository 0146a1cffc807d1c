import { revokeOtherSessions } from "../../services/sessionService";
import { useServerAction } from "../useServerAction";

const SIGN_OUT_CONFIRMATION = {
  title: "Sign out your other devices?",
  message: "They’ll stop getting your signals until you sign in there again. You stay signed in here.",
  confirmLabel: "Sign them out",
  isDestructive: true,
};

export const useSignOutOtherDevices = () => {
  const { runAction } = useServerAction();
  return () =>
    runAction({
      confirmation: SIGN_OUT_CONFIRMATION,
      callServer: async (httpClient) => {
        await revokeOtherSessions(httpClient);
        return "Your other devices are signed out";
      },
    });
};
