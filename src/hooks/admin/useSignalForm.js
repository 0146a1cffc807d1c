import { useState } from "react";
import { SIGNAL_PALETTE } from "../../constants/signalPalette";
import { DEFAULT_LATE_AFTER_MINUTES, DEFAULT_SIGNAL_ICON } from "../../constants/signals";
import { omitArchived } from "../../domain/directory";
import { signalSchema } from "../../domain/signalSchema";
import { getDefaultTarget } from "../../domain/targets";
import { createSignal, deleteSignal, updateSignal } from "../../services/signalService";
import { useDirectory } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

const DEFAULT_URGENCY = 2;

const getUnusedColor = (signals) => {
  const usedColors = omitArchived(signals).map(({ colour }) => colour);
  return (SIGNAL_PALETTE.find(({ value }) => !usedColors.includes(value)) ?? SIGNAL_PALETTE[0]).value;
};

/** Converts all of the form's values, or only the changed ones, to API fields. */
const getBody = ({ defaultTarget, alertDelayMinutes, lateAfterMinutes, ...fields }) => {
  const body = { ...fields };
  if (alertDelayMinutes !== undefined) body.alertDelayMinutes = Number(alertDelayMinutes);
  if (lateAfterMinutes !== undefined) body.lateAfterMinutes = Number(lateAfterMinutes);
  if (defaultTarget !== undefined) {
    body.defaultTargetKind = defaultTarget?.targetKind ?? null;
    body.defaultTargetMemberId = defaultTarget?.targetMemberId;
    body.defaultTargetGroupId = defaultTarget?.targetGroupId;
  }
  return body;
};

const getErrorField = ({ details: { field } }) =>
  field?.startsWith("defaultTarget") ? "defaultTarget" : field;

export const useSignalForm = (signalId) => {
  const { signals, signalsById } = useDirectory();
  const [defaultColor] = useState(() => getUnusedColor(signals));

  return useCatalogForm({
    item: signalsById[signalId],
    schema: signalSchema,
    getValues: (signal) => ({
      label: signal?.label ?? "",
      icon: signal?.icon ?? DEFAULT_SIGNAL_ICON,
      colour: signal?.colour ?? defaultColor,
      urgency: signal?.urgency ?? DEFAULT_URGENCY,
      defaultTarget: signal ? getDefaultTarget(signal) : null,
      alertDelayMinutes: String(signal?.alertDelayMinutes ?? 0),
      lateAfterMinutes: String(signal?.lateAfterMinutes ?? DEFAULT_LATE_AFTER_MINUTES),
    }),
    getCreateBody: getBody,
    getUpdateBody: getBody,
    getErrorField,
    createItem: createSignal,
    updateItem: updateSignal,
    deleteItem: deleteSignal,
  });
};
