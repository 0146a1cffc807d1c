import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { parseActivationToken } from "../../domain/activationInput";

const linkSchema = z.object({
  link: z.string().refine(parseActivationToken, "Paste the whole link from your invitation email"),
});

export const useLinkForm = (onTokenEntered) => {
  const form = useForm({ defaultValues: { link: "" }, resolver: zodResolver(linkSchema) });
  const submitForm = form.handleSubmit(({ link }) => onTokenEntered(parseActivationToken(link)));
  return { form, submitForm };
};
