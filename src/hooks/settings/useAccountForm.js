import { z } from "zod";
import { createNameSchema } from "../../domain/validation";
import { updateCurrentMember } from "../../services/memberService";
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
