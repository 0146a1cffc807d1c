import { updateMember } from "../../services/memberService";
import { useServerAction } from "../useServerAction";
import { useCurrentMember } from "../useSession";
import { useSetupProgress } from "./useSetupProgress";

/** The answer to "Do you see patients?": true, false, or null while there is none. */
export const useProviderAnswer = () => {
  const { id, isProvider } = useCurrentMember();
  const { hasProviderAnswer, updateProgress } = useSetupProgress();
  const { runAction } = useServerAction();

  const saveAnswer = (answer) =>
    runAction({
      callServer: async (httpClient) => {
        await updateMember(httpClient, id, { isProvider: answer });
      },
      onSuccess: () => updateProgress({ hasProviderAnswer: true }),
    });

  return { answer: isProvider || hasProviderAnswer ? isProvider : null, saveAnswer };
};
