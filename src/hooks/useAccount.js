import { z } from "zod";
import { updateCurrentMember } from "../services/memberService";
import { revokeOtherSessions } from "../services/sessionService";
import { createNameSchema } from "../utils/validation";
import { useEditForm } from "./useEditForm";
import { useServerAction } from "./useServerAction";
import { useCurrentMember } from "./useSession";

const accountSchema = z.object({ displayName: createNameSchema("Enter your name") });

const SIGN_OUT_QUESTION = {
  title: "Sign out your other devices?",
  message: "They’ll stop getting your signals until you sign in there again. You stay signed in here.",
  confirmLabel: "Sign them out",
  isDestructive: true,
};

export const useAccountForm = () =>
  useEditForm({
    schema: accountSchema,
    savedValues: { displayName: useCurrentMember().displayName },
    save: (httpClient, { changes }) => updateCurrentMember(httpClient, changes),
    getSuccessMessage: () => "Saved your name",
  });

export const useSignOutOtherDevices = () => {
  const { runAction } = useServerAction();
  return () =>
    runAction({
      question: SIGN_OUT_QUESTION,
      perform: async (httpClient) => {
        await revokeOtherSessions(httpClient);
        return "Your other devices are signed out";
      },
    });
};
