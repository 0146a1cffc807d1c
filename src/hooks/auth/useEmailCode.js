import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { getErrorMessage } from "../../domain/errorMessages";
import { createNameSchema, emailSchema } from "../../domain/validation";
import { requestActivationCode, requestSignInCode, verifyCode } from "../../services/sessionService";
import { useRuntime } from "../useRuntime";

const signInSchema = z.object({ email: emailSchema });
const activationSchema = signInSchema.extend({ displayName: createNameSchema("Enter your name") });

/**
 * Resolves to the `codeRequest` for the code screen, also past the limit, because an earlier code may still
 * be valid. An `identity` is `{ email }` for a sign-in, and `{ token, email, displayName }` for an activation.
 */
const requestCode = async (httpClient, identity) => {
  const postRequest = identity.token ? requestActivationCode : requestSignInCode;
  let exceededLimit = null;
  try {
    await postRequest(httpClient, identity);
  } catch (error) {
    if (error.code !== "code_limit") throw error;
    exceededLimit = error.details.limit;
  }
  return { identity, requestedAt: Date.now(), exceededLimit };
};

/** The activation form when `token` is given, and otherwise the sign-in form. Both lead to the code screen. */
export const useIdentityForm = (token) => {
  const navigation = useNavigation();
  const { client } = useRuntime();
  const form = useForm({
    defaultValues: { displayName: "", email: "" },
    resolver: zodResolver(token ? activationSchema : signInSchema),
  });

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const codeRequest = await requestCode(client.httpClient, { ...values, token });
      // The member may have gone back and selected another server during the call.
      if (navigation.isFocused()) navigation.navigate("CodeEntry", codeRequest);
    } catch (error) {
      const { field } = error.details;
      form.setError(field in values ? field : "root", { type: error.code, message: getErrorMessage(error) });
    }
  });

  return { form, submitForm };
};

/** For the code screen. It keeps `codeRequest` stored until the member signs in or leaves the screen. */
export const useCodeVerification = (codeRequest) => {
  const navigation = useNavigation();
  const { client } = useRuntime();
  const { identity } = codeRequest;

  useEffect(() => {
    client.signInState.update({ codeRequest });
    return navigation.addListener("beforeRemove", () => client.signInState.update({ codeRequest: null }));
  }, [client, codeRequest, navigation]);

  const verification = useMutation({
    mutationFn: (code) => {
      const { httpClient } = client;
      return client.replaceSession((deviceIds) =>
        verifyCode(httpClient, { email: identity.email, code, ...deviceIds }),
      );
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(client.httpClient, identity),
  });
  return { verification, resend };
};
