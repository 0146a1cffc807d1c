import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { formatPlanLimit, getErrorMessage } from "../../domain/errorMessages";
import { getPlanUsage } from "../../domain/plan";
import { alertDelaySchema } from "../../domain/signalSchema";
import { createSignal } from "../../services/signalService";
import { formatCount } from "../../utils/text";
import { useDiscardGuard } from "../useDiscardGuard";
import { useServerMutation } from "../useServerMutation";
import { useDirectory } from "../useSession";
import { useToast } from "../useToast";

// The timer of a signal that is not selected is hidden, so it is not validated.
const choiceSchema = z.discriminatedUnion("isSelected", [
  z.object({ isSelected: z.literal(true), alertDelayMinutes: alertDelaySchema }),
  z.object({ isSelected: z.literal(false) }),
]);

const formSchema = z.object({ choices: z.array(choiceSchema) });

const createChoice = (signal) => ({ isSelected: true, alertDelayMinutes: String(signal.alertDelayMinutes) });

const getSkipReason = ({ label }, directory) => {
  const existingSignal = directory.signals.find(
    (signal) => signal.label.toLowerCase() === label.toLowerCase(),
  );
  if (!existingSignal) return null;
  return existingSignal.archived ? "Archived. Restore it under Custom signals" : "Already added";
};

const getSelectionProblem = (selectedCount, { signalCount, signalLimit, isAtLimit }) => {
  if (isAtLimit) return formatPlanLimit(signalLimit, signalCount);
  if (selectedCount === 0) return "Choose at least one signal";
  const remainingCount = signalLimit - signalCount;
  if (selectedCount <= remainingCount) return null;
  return `Your plan allows ${formatCount(remainingCount, "more signal")}. Choose fewer`;
};

const createSignals = async (httpClient, signals) => {
  for (const signal of signals) await createSignal(httpClient, signal);
};

/** `rows` has a `{ signal, skipReason, isSelected }` for each ready-made signal of the chosen `clinicKind`. */
export const useReadyMadeSignalsForm = () => {
  const directory = useDirectory();
  const showToast = useToast();
  const [clinicKind, setClinicKind] = useState(null);
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(formSchema),
    defaultValues: { choices: [] },
  });
  const choices = useWatch({ control: form.control, name: "choices" });
  const { isClosing, closeScreen } = useDiscardGuard(form.formState.isDirty);

  const rows = (clinicKind?.signals ?? []).map((signal, index) => {
    const skipReason = getSkipReason(signal, directory);
    return { signal, skipReason, isSelected: !skipReason && choices[index].isSelected };
  });

  const selectClinicKind = (kind) => {
    form.reset({ choices: kind.signals.map(createChoice) });
    setClinicKind(kind);
  };

  const { mutate, isPending } = useServerMutation(createSignals, {
    onSuccess: (_, signals) => {
      showToast({ message: `Added ${formatCount(signals.length, "signal")}` });
      closeScreen();
    },
    onError: (error) => form.setError("root", { message: getErrorMessage(error) }),
  });

  const submitForm = form.handleSubmit((values) => {
    const signals = rows.flatMap(({ signal, isSelected }, index) =>
      isSelected ? [{ ...signal, alertDelayMinutes: Number(values.choices[index].alertDelayMinutes) }] : [],
    );
    const problem = getSelectionProblem(signals.length, getPlanUsage(directory));
    if (problem) form.setError("root", { message: problem });
    else mutate(signals);
  });

  return {
    control: form.control,
    clinicKind,
    selectClinicKind,
    rows,
    isSaving: isPending || isClosing,
    submitForm,
  };
};
