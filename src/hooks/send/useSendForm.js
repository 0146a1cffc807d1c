import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import {
  NEXT_AVAILABLE_TARGET,
  getDefaultTarget,
  getTargetMembers,
  isTargetReachable,
} from "../../domain/targets";
import { noteSchema } from "../../domain/validation";
import { useServerMinute } from "../useServerTime";
import { useCurrentMember, useDirectory } from "../useSession";
import { useSendSignal } from "./useSendSignal";

export const SIGNAL_STEP = 0;
export const ROOM_STEP = 1;
export const TARGET_STEP = 2;

const sendSchema = z.looseObject({ note: noteSchema });

const getSelectableItem = (item) => (item && !item.archived ? item : null);

const getLastReachableStep = (signal, room) => {
  if (!signal) return SIGNAL_STEP;
  return room ? TARGET_STEP : ROOM_STEP;
};

/**
 * The state of the three-step Send form. With `initialDraft` it opens at the target step.
 * Choices are checked against the live directory, so the form steps back when one is archived.
 */
export const useSendForm = ({ initialDraft, onSent }) => {
  const directory = useDirectory();
  const member = useCurrentMember();
  const now = useServerMinute();
  const sendSignal = useSendSignal();
  const [requestedStep, setRequestedStep] = useState(initialDraft ? TARGET_STEP : SIGNAL_STEP);
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(sendSchema),
    defaultValues: {
      signalTypeId: initialDraft?.signalTypeId ?? null,
      roomId: initialDraft?.roomId ?? member.roomId,
      note: "",
      target: null,
    },
  });
  const [signalTypeId, roomId, chosenTarget] = useWatch({
    control: form.control,
    name: ["signalTypeId", "roomId", "target"],
  });

  const signal = getSelectableItem(directory.signalsById[signalTypeId]);
  const room = getSelectableItem(directory.roomsById[roomId]);
  const step = Math.min(requestedStep, getLastReachableStep(signal, room));

  const getSelectedTarget = () => {
    if (chosenTarget) return getTargetMembers(chosenTarget, directory).length > 0 ? chosenTarget : null;
    const defaultTarget = (signal && getDefaultTarget(signal)) ?? NEXT_AVAILABLE_TARGET;
    return isTargetReachable(defaultTarget, directory, now, { excludedMemberId: member.id })
      ? defaultTarget
      : null;
  };
  const target = getSelectedTarget();

  const selectSignal = (id) => {
    form.setValue("signalTypeId", id);
    setRequestedStep(ROOM_STEP);
  };

  const selectRoom = async (id) => {
    form.setValue("roomId", id);
    setRequestedStep(ROOM_STEP);
    if (await form.trigger("note", { shouldFocus: true })) setRequestedStep(TARGET_STEP);
  };

  const sendDraft = async (draft) => {
    if (await sendSignal(draft)) onSent();
  };

  const selectRecentSend = ({ draft, isTargetReachable: isReachable }) => {
    if (isReachable && !form.getValues("note")) return sendDraft(draft);
    form.setValue("signalTypeId", draft.signalTypeId);
    return selectRoom(draft.roomId);
  };

  const submitForm = form.handleSubmit(({ note }) =>
    sendDraft({ signalTypeId, roomId, note: note || null, ...target }),
  );

  return {
    form,
    step,
    signal,
    room,
    target,
    wasChoiceRemoved: step < requestedStep || (step === TARGET_STEP && chosenTarget !== null && !target),
    selectSignal,
    selectRoom,
    selectTarget: (newTarget) => form.setValue("target", newTarget),
    selectRecentSend,
    goToPreviousStep: () => setRequestedStep(step - 1),
    submitForm,
  };
};
