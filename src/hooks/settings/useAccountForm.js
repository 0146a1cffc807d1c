import { z } from "zod";
import { updateCurrentMember } from "../../services/memberService";
import { createNameSchema } from "../../utils/validation";
import { useEditForm } from "../useEditForm";
import { useCurrentMember } from "../useSession";

const accountSchema = z.object({ displayName: createNameSchema("Enter your name") });

export const useAccountForm = () =>
  useEditForm({
    schema: accountSchema,
    savedValues: { displayName: useCurrentMember().displayName },
    saveValues: (httpClient, { changes }) => updateCurrentMember(httpClient, changes),
    getSuccessMessage: () => "Saved your name",
  });
