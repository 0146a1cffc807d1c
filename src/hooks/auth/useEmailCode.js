import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { getErrorMessage } from "../../domain/errorMessages";
import { createNameSchema, emailSchema } from "../../domain/validation";
import { requestActivationCode, requestSignInCode, verifyCode } from "../../services/sessionService";
import { useRuntime } from "../useRuntime";

const signInSchema = z.object({ email: emailSchema });
const activationSchema = signInSchema.extend({ displayName: createNameSchema("Enter your name") });

/** An `identity` is `{ email }` for a sign-in, and `{ token, email, displayName }` for an activation. */
const requestCode = (httpClient, identity) =>
  identity.token ? requestActivationCode(httpClient, identity) : requestSignInCode(httpClient, identity);

/** The activation form when `token` is given, and otherwise the sign-in form. */
export const useIdentityForm = ({ token, onCodeSent }) => {
  const { httpClient } = useRuntime().client;
  const form = useForm({
    defaultValues: { displayName: "", email: "" },
    resolver: zodResolver(token ? activationSchema : signInSchema),
  });

  const submitForm = form.handleSubmit(async (values) => {
    const identity = { ...values, token };
    try {
      await requestCode(httpClient, identity);
    } catch (error) {
      const fieldName = error.code === "email_not_invited" ? "email" : error.details.field;
      form.setError(fieldName in values ? fieldName : "root", {
        type: error.code,
        message: getErrorMessage(error),
      });
      return;
    }
    onCodeSent(identity);
  });

  return { form, submitForm };
};

export const useCodeVerification = (identity) => {
  const { client } = useRuntime();
  const verification = useMutation({
    mutationFn: (code) => verifyCode(client.httpClient, { email: identity.email, code }),
    onSuccess: (reply) => client.signIn(reply),
  });
  const resend = useMutation({ mutationFn: () => requestCode(client.httpClient, identity) });
  return { verification, resend };
};
