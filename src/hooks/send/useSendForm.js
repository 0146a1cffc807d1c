import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import {
  NEXT_AVAILABLE_TARGET,
  getSignalTarget,
  getTarget,
  getTargetMembers,
  getTargetWarning,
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

const getLastValidStep = (signal, room) => {
  if (!signal) return SIGNAL_STEP;
  return room ? TARGET_STEP : ROOM_STEP;
};

/**
 * The state of the three-step Send form. `initialDraft` may hold any of the fields of a draft.
 * With a signal the form starts at the target step; with only a room it skips the room step.
 * Choices are checked against the live directory, so the form returns to the step of one that is archived.
 */
export const useSendForm = ({ initialDraft = {}, onSent }) => {
  const directory = useDirectory();
  const member = useCurrentMember();
  const now = useServerMinute();
  const sendSignal = useSendSignal();
  const [requestedStep, setRequestedStep] = useState(initialDraft.signalTypeId ? TARGET_STEP : SIGNAL_STEP);
  const [isRoomStepSkipped, setIsRoomStepSkipped] = useState(
    Boolean(initialDraft.roomId) && !initialDraft.signalTypeId,
  );
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(sendSchema),
    defaultValues: {
      signalTypeId: initialDraft.signalTypeId ?? null,
      roomId: initialDraft.roomId ?? null,
      note: initialDraft.note ?? "",
      target: null,
    },
  });
  const [signalTypeId, roomId, chosenTarget] = useWatch({
    control: form.control,
    name: ["signalTypeId", "roomId", "target"],
  });

  const signal = getSelectableItem(directory.signalsById[signalTypeId]);
  const room = getSelectableItem(directory.roomsById[roomId]);
  const step = Math.min(requestedStep, getLastValidStep(signal, room));

  const isReachable = (option) => !getTargetWarning(option, directory, now, member.id);

  // An unreachable target can be chosen, but is never preselected.
  const getSelectedTarget = () => {
    if (chosenTarget) return getTargetMembers(chosenTarget, directory).length > 0 ? chosenTarget : null;
    if (!signal) return null;
    const hasInitialTarget = initialDraft.targetKind && isReachable(initialDraft);
    const initialTarget = hasInitialTarget ? getTarget(initialDraft) : NEXT_AVAILABLE_TARGET;
    const defaultTarget = getSignalTarget(signal, initialTarget, directory);
    return isReachable(defaultTarget) ? defaultTarget : null;
  };
  const target = getSelectedTarget();

  const showRoomStep = () => {
    setIsRoomStepSkipped(false);
    setRequestedStep(ROOM_STEP);
  };

  const showPreviousStep = () => setRequestedStep(isRoomStepSkipped ? SIGNAL_STEP : step - 1);

  const selectSignal = (id) => {
    form.setValue("signalTypeId", id);
    setRequestedStep(isRoomStepSkipped ? TARGET_STEP : ROOM_STEP);
  };

  const selectRoom = async (id) => {
    form.setValue("roomId", id);
    showRoomStep();
    if (await form.trigger("note", { shouldFocus: true })) setRequestedStep(TARGET_STEP);
  };

  const sendDraft = async (draft) => {
    if (await sendSignal(draft)) onSent();
  };

  const selectRecentSend = ({ draft, targetWarning }) => {
    if (!targetWarning && !form.getValues("note")) return sendDraft(draft);
    form.setValue("signalTypeId", draft.signalTypeId);
    return selectRoom(draft.roomId);
  };

  const sendToTarget = (finalTarget) => {
    const submitForm = form.handleSubmit(({ note }) =>
      sendDraft({ signalTypeId, roomId, note: note || null, ...finalTarget }),
    );
    return submitForm();
  };

  return {
    form,
    step,
    signal,
    room,
    target,
    isRoomStepSkipped,
    wasChoiceRemoved: step < requestedStep || (step === TARGET_STEP && chosenTarget !== null && !target),
    selectSignal,
    selectRoom,
    selectTarget: (newTarget) => form.setValue("target", newTarget),
    selectRecentSend,
    showRoomStep,
    showPreviousStep,
    sendToTarget,
  };
};
