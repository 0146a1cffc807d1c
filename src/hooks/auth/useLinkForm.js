import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { findSignInLink } from "../../domain/signInLinks";
import { useSignInNavigation } from "./useSignInRoutes";

const linkSchema = z.object({
  link: z.string().refine(findSignInLink, "Paste the whole link from your invitation email"),
});

export const useLinkForm = () => {
  const { showLink } = useSignInNavigation();
  const form = useForm({ defaultValues: { link: "" }, resolver: zodResolver(linkSchema) });
  const submitForm = form.handleSubmit(({ link }) => showLink(findSignInLink(link)));
  return { form, submitForm };
};
