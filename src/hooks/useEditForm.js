import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { shallow } from "zustand/shallow";
import { getErrorMessage } from "../domain/errorMessages";
import { useDiscardGuard } from "./useDiscardGuard";
import { useServerMutation } from "./useServerMutation";
import { useToast } from "./useToast";

const getChanges = (values, savedValues) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !shallow(value, savedValues[name])));

const isEmpty = (object) => Object.keys(object).length === 0;

/**
 * A form that saves to the server and then closes its screen. Untouched fields follow `savedValues`.
 * `saveValues(httpClient, { values, changes })` should send only `changes` for an existing item, so that it does
 * not undo another admin's edit. `getErrorField(error)` names the field that a server error belongs to.
 */
export const useEditForm = ({
  schema,
  savedValues,
  isNew,
  saveValues,
  getSuccessMessage,
  getErrorField = (error) => error.details.field,
}) => {
  const showToast = useToast();
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(schema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const draft = useWatch({ control: form.control });
  const hasChanges = !isEmpty(getChanges(draft, savedValues));
  const { isClosing, closeScreen } = useDiscardGuard(hasChanges);

  const { mutate, isPending } = useServerMutation(saveValues, {
    onSuccess: (_, { values }) => {
      showToast({ message: getSuccessMessage(values) });
      closeScreen();
    },
    onError: (error) => {
      const fieldName = getErrorField(error);
      form.setError(
        fieldName in savedValues ? fieldName : "root",
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    },
  });
  const isSaving = isPending || isClosing;

  const submitForm = form.handleSubmit((values) => {
    if (isSaving) return;
    const changes = getChanges(values, savedValues);
    if (isNew || !isEmpty(changes)) mutate({ values, changes });
    else closeScreen();
  });

  return { control: form.control, draft, hasChanges, isSaving, submitForm, closeScreen };
};
